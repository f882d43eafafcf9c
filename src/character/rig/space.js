'worklet';

import { angleOf, cosDeg, mix, sinDeg } from '../../utils/numbers';

/*
 * The rig lives in three dimensions: x to the screen's right, y up from the
 * ground, z toward the viewer. A frame is an origin and three unit vectors.
 */

// The viewer looks down a little, so what is nearer sits lower.
const VIEW_SLOPE = 0.1;

export const GROUND = {
  origin: [0, 0, 0],
  right: [1, 0, 0],
  up: [0, 1, 0],
  forward: [0, 0, 1],
};

const swung = (from, toward, degrees) => {
  const cos = cosDeg(degrees);
  const sin = sinDeg(degrees);
  return [
    from.map((value, axis) => value * cos + toward[axis] * sin),
    toward.map((value, axis) => value * cos - from[axis] * sin),
  ];
};

/** Turns a frame to its right, then bows it forward, then tilts it right. */
export const rotated = (frame, turn, bow, tilt) => {
  const [ahead, across] = swung(frame.forward, frame.right, turn);
  const [above, forward] = swung(frame.up, ahead, bow);
  const [up, right] = swung(above, across, tilt);
  return { origin: frame.origin, right, up, forward };
};

/** The point reached from `start` along a frame's right, up and forward. */
export const offset = (start, frame, x, y, z) =>
  start.map(
    (value, axis) =>
      value +
      frame.right[axis] * x +
      frame.up[axis] * y +
      frame.forward[axis] * z,
  );

export const pointIn = (frame, x, y, z) => offset(frame.origin, frame, x, y, z);

export const moved = (frame, x, y, z) => ({
  ...frame,
  origin: pointIn(frame, x, y, z),
});

export const between = (from, to, share) =>
  from.map((value, axis) => mix(value, to[axis], share));

export const onScreen = point => [point[0], point[2] * VIEW_SLOPE - point[1]];

/** How far a frame leans clockwise on screen, in degrees. */
export const slantOf = frame => angleOf(frame.up[0], frame.up[1]);

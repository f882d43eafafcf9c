'worklet';

import { matrixAt } from '../../drawing/matrices';
import { bend, circle, ellipse, NO_PATH, polyline } from '../../drawing/paths';
import { angleOf, cosDeg, mix, shareOf, sinDeg } from '../../utils/numbers';
import { onScreen, slantOf } from './space';

/** The head is drawn with these radii, then scaled onto the body. */
export const HEAD_RADII = [59, 48];
export const HEAD_SCALE = 1.1;

/** Half the distance between the eyes, seen from the front. */
export const EYE_SPREAD = 19;

const FACE_RADIUS = 51;
const EYE_DEGREES = 22;
const CHEEK_DEGREES = 41;

// A true profile would hide one eye, so the face turns less than the head does.
const shownTurn = degrees => {
  const size = Math.abs(degrees);
  return (
    Math.sign(degrees) *
    (34 * shareOf(size, 0, 40) +
      14 * shareOf(size, 40, 85) +
      132 * shareOf(size, 85, 180))
  );
};

/** Where a feature sits across the face, and how much of its width shows. */
const spotsAt = (turn, ...offsets) =>
  offsets
    .filter(degrees => cosDeg(turn + degrees) > 0.1)
    .map(degrees => ({
      x: FACE_RADIUS * sinDeg(turn + degrees),
      width: Math.sqrt(cosDeg(turn + degrees)),
    }));

const drawEach = (spots, draw) => spots.map(draw).join('') || NO_PATH;

const eyeGeometry = (pose, turn, y) => {
  const eyes = spotsAt(turn, -EYE_DEGREES, EYE_DEGREES);
  const isShut = pose.lids > 0.7;
  const open = isShut ? [] : eyes;
  const glance = pose.glance * 5;
  const arch = mix(7, -9, pose.joy);
  const whites = pose.eyeWhites * 10.5;
  return {
    eyeWhites: drawEach(whites > 4 ? open : [], ({ x }) =>
      ellipse(x, y, whites, whites * 0.9),
    ),
    pupils: drawEach(open, ({ x, width }) =>
      ellipse(x + glance, y, 2.2 + 2.4 * width, 6 * (1 - pose.lids)),
    ),
    glints: drawEach(pose.lids < 0.35 ? eyes : [], ({ x }) =>
      circle(x + glance + 1.2, y - 2.2, 1.7),
    ),
    lashes: drawEach(isShut ? eyes : [], ({ x, width }) =>
      bend([x - 7 * width, y + 1], [x, y + 1 + arch], [x + 7 * width, y + 1]),
    ),
  };
};

const mouthGeometry = (pose, turn, y) => {
  const spots = spotsAt(turn, 0);
  const { mouthOpen, pucker } = pose;
  const isOpen = mouthOpen > 0.12;
  const lip = ({ x, width }, half, depth) =>
    bend([x - half * width, y], [x, y + depth], [x + half * width, y]);
  return {
    smile: drawEach(isOpen ? [] : spots, spot => lip(spot, 5.5, 6)),
    mouth: drawEach(isOpen ? spots : [], spot =>
      pucker > 0.5
        ? ellipse(spot.x, y + 3, 2 + 4.5 * mouthOpen, 1.5 + 7 * mouthOpen)
        : `${lip(spot, 5.5 + 2 * mouthOpen, 6 + 14 * mouthOpen)}Z`,
    ),
  };
};

const glassesGeometry = (turn, y) => {
  const centre = FACE_RADIUS * cosDeg(EYE_DEGREES) * sinDeg(turn);
  const width = cosDeg(turn);
  const temple = side => {
    const edge = (HEAD_RADII[0] - 1) * side;
    if (width <= 0) {
      return polyline([
        [edge, y - 3],
        [edge + 16 * side * width, y - 1],
      ]);
    }
    const hinge = centre + 34 * width * side;
    const ear = HEAD_RADII[0] * sinDeg(turn + 80 * side);
    return (ear - hinge) * side > 0
      ? polyline([
          [hinge, y - 2],
          [ear, y - 5],
        ])
      : '';
  };
  return {
    glasses: matrixAt([centre, y], 0, width, 1),
    temples: drawEach([-1, 1], temple),
  };
};

/** The head's place, and within it the face, glasses and sprout. */
export const headGeometry = ({ head }, pose) => {
  const turn = shownTurn(angleOf(head.forward[0], head.forward[2]));
  const y = 8 + head.up[2] * 22 + pose.bow * 0.08;
  return {
    head: matrixAt(
      onScreen(head.origin),
      slantOf(head),
      HEAD_SCALE,
      HEAD_SCALE,
    ),
    sprout: matrixAt(
      [0, 2 - HEAD_RADII[1] + Math.max(0, head.up[2]) * 22],
      pose.sway,
      1,
      1 + pose.tall * 0.2,
    ),
    cheeks: drawEach(
      spotsAt(turn, -CHEEK_DEGREES, CHEEK_DEGREES),
      ({ x, width }) => ellipse(x * 0.95, y * 0.7 + 14, 9 * width, 5.8),
    ),
    ...eyeGeometry(pose, turn, y),
    ...mouthGeometry(pose, turn, y * 0.9 + 12),
    ...glassesGeometry(turn, y),
  };
};

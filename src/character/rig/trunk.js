'worklet';

import { matrixAt } from '../../drawing/matrices';
import { bend, blob, circle, ellipse, NO_PATH } from '../../drawing/paths';
import { cosDeg, mix, shareOf, sinDeg } from '../../utils/numbers';
import { SEAT_BEHIND } from './skeleton';
import { moved, onScreen, pointIn, slantOf } from './space';

/** The left and right ends, on screen, of an oval slice through the body. */
const edgesOf = (frame, width, depth) => {
  const cos = cosDeg(slantOf(frame));
  const sin = sinDeg(slantOf(frame));
  const reach = Math.hypot(
    width * (frame.right[0] * cos - frame.right[1] * sin),
    depth * (frame.forward[0] * cos - frame.forward[1] * sin),
  );
  const [x, y] = onScreen(frame.origin);
  return [-reach, reach].map(step => [x + step * cos, y + step * sin]);
};

const shoulderEdgesOf = (frame, pose) =>
  [-1, 1].map((side, index) => {
    const rightness = (1 + side * frame.right[0]) / 2;
    const shrug = mix(pose.left.shrug, pose.right.shrug, rightness);
    const rise = shrug * 9 * Math.abs(frame.right[0]);
    return edgesOf(moved(frame, 0, rise, 0), 36, 32)[index];
  });

/** Body and neck are one outline, since a separate neck looks broken when bent. */
const outlineOf = (bones, pose) => {
  const swollen = (frame, width, depth, byBreath, byBelly) =>
    edgesOf(
      moved(frame, 0, 0, pose.belly * byBelly),
      width + pose.breath * byBreath,
      depth + pose.breath * byBreath + pose.belly * byBelly,
    );
  const slices = [
    edgesOf(moved(bones.pelvis, 0, -17, 0), 27, 24),
    swollen(bones.pelvis, 50, 44, 0, 4),
    swollen(bones.waist, 52, 46, 2, 6),
    swollen(bones.chest, 46, 39, 4, 4),
    shoulderEdgesOf(bones.shoulders, pose),
    edgesOf(bones.collar, 27, 26),
    edgesOf(bones.neck, 24, 23),
    edgesOf(bones.nape, 25, 24),
  ];
  return blob([
    ...slices.map(edges => edges[0]),
    ...slices.map(edges => edges[1]).reverse(),
  ]);
};

const bellyPatchOf = (waist, pose) => {
  const shown = shareOf(waist.forward[2], -0.35, 1);
  const [x, y] = onScreen(pointIn(waist, 0, -3, 24 + pose.belly * 10));
  const width = (26 + pose.belly * 5) * shown ** 0.7;
  return shown > 0 ? ellipse(x, y, width, 19, slantOf(waist)) : NO_PATH;
};

const bladesOf = (chest, pose) => {
  const blade = side => {
    const at = (x, y) =>
      onScreen(pointIn(chest, (x - pose.blades * 10) * side, y, -20));
    return bend(at(21, 6), at(10, -5), at(21, -17));
  };
  return chest.forward[2] < -0.8 ? blade(1) + blade(-1) : NO_PATH;
};

export const trunkGeometry = (bones, pose) => {
  const { pelvis, collar, shoulders } = bones;
  const [tailX, tailY] = onScreen(pointIn(pelvis, 0, 3, -47));
  const tail = circle(tailX, tailY, 8);
  const isTailNear = pelvis.forward[2] < -0.2;
  const knot = onScreen(
    pointIn({ ...shoulders, origin: collar.origin }, 0, 0, 18),
  );
  const knotWidth = Math.sqrt(shareOf(shoulders.forward[2], -0.35, 1));
  return {
    seat: matrixAt([-SEAT_BEHIND * bones.ground.forward[0], -3], 0, 1, 1),
    body: outlineOf(bones, pose),
    bellyPatch: bellyPatchOf(bones.waist, pose),
    blades: bladesOf(bones.chest, pose),
    farTail: isTailNear ? NO_PATH : tail,
    nearTail: isTailNear ? tail : NO_PATH,
    scarfWrap: matrixAt(onScreen(collar.origin), slantOf(collar), 1.18, 1.1),
    scarfKnot: matrixAt(knot, slantOf(shoulders) / 2, knotWidth * 1.18, 1.1),
  };
};

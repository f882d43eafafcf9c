'worklet';

import { matrixAt } from '../../drawing/matrices';
import { ellipse, NO_PATH, steeredLoop } from '../../drawing/paths';
import { clamp, cosDeg, mix, shareOf, sinDeg } from '../../utils/numbers';
import { beside, girthOf, pointOn } from './joints';
import { ARM_RADIUS, armRootOf, LAP, NECK_RADIUS } from './skeleton';

/** One edge from the head to the seat, as [joint, x, up, outward heading] rows. */
const edgeOf = (bones, pose, side) => {
  const { pelvis, waist, chest, shoulders, collar, nape } = bones;
  const rightness = (1 + side * shoulders.across) / 2;
  const shrug = mix(pose.left.shrug, pose.right.shrug, rightness);
  const push = (pose.left.shoulderForward - 0.5) * shoulders.ahead * side;
  const front = Math.max(0, waist.ahead * side);
  const belly = pose.belly * (2 + 11 * front);
  const breath = pose.breath * (2 + 5 * front);

  // The slope of the shoulder meets the round top of the arm at a tangent.
  const slope = mix(28 - shrug * 22, 66 - shrug * 16, shoulders.ahead ** 2);
  const [out, up] = armRootOf(pose, shrug);
  const shoulderX =
    girthOf(shoulders, out, 17) + clamp(push, -0.5, 1.5) * 4 + breath * front;
  return [
    [nape, NECK_RADIUS - 2, 4, 0],
    [collar, NECK_RADIUS + 1, 6 + shrug * 3, 13],
    [
      shoulders,
      shoulderX + ARM_RADIUS * sinDeg(slope),
      up + ARM_RADIUS * cosDeg(slope),
      90 - slope,
    ],
    [
      chest,
      girthOf(chest, 42, 38) + breath + belly * 0.45,
      -3,
      11 + belly * 1.1,
    ],
    [pelvis, girthOf(pelvis, 48, 44) + belly, 8 + belly * 0.2, 0],
    [pelvis, girthOf(pelvis, 16, 14) + belly, -21, -88],
  ];
};

/** Neck, shoulders and trunk are one line, which bends without a break. */
const outlineOf = (bones, pose) => {
  const knots = side =>
    edgeOf(bones, pose, side).map(([joint, x, up, outward]) => [
      ...beside(joint, x * side, up),
      joint.slant + (side > 0 ? 180 - outward : outward),
    ]);
  return steeredLoop([...knots(1), ...knots(-1).reverse()]);
};

const bellyPatchOf = (waist, pose) => {
  const shown = shareOf(waist.across, -0.35, 1);
  const [x, y] = pointOn(waist, 0, -6, 21 + pose.belly * 10);
  const width = (22 + pose.belly * 5) * shown ** 0.7;
  return shown > 0 ? ellipse(x, y, width, 19, waist.slant) : NO_PATH;
};

export const trunkGeometry = (bones, pose) => {
  const { ground, waist, shoulders, collar } = bones;
  const scarfSlant = (collar.slant + shoulders.slant) / 2;
  const knotWidth = Math.sqrt(shareOf(shoulders.across, -0.35, 1));
  return {
    floor: matrixAt(pointOn(ground, 0, 0, LAP * (pose.sit - 1)), 0, 1, 1),
    trunk: outlineOf(bones, pose),
    bellyPatch: bellyPatchOf(waist, pose),
    scarfWrap: matrixAt(beside(collar, 0, 0), scarfSlant, 1, 0.9),
    scarfKnot: matrixAt(
      beside(collar, 15 * shoulders.ahead, 0),
      shoulders.slant / 2 - 14 * shoulders.ahead,
      knotWidth,
      0.9,
    ),
  };
};

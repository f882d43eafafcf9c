'worklet';

import { cosDeg, sinDeg } from '../../utils/numbers';

/*
 * The rig is flat, so that a limb is as long on screen in one pose as in any
 * other. A joint of the spine has a place, a clockwise slant, and how much of
 * its own right (`across`) and front (`ahead`) point to the screen's right.
 */

export const jointAt = (at, slant, facing) => ({
  at,
  slant,
  across: cosDeg(facing),
  ahead: sinDeg(facing),
});

/** The point `x` to the screen's right of a joint and `up` above it, slanted with it. */
export const beside = ({ at, slant }, x, up) => {
  const cos = cosDeg(slant);
  const sin = sinDeg(slant);
  return [at[0] + x * cos + up * sin, at[1] + x * sin - up * cos];
};

/** Where a point on the body shows, given along a joint's own right, up and front. */
export const pointOn = (joint, right, up, front) =>
  beside(joint, right * joint.across + front * joint.ahead, up);

/** Half the width on screen of an oval slice through the body. */
export const girthOf = (joint, width, depth) =>
  Math.hypot(width * joint.across, depth * joint.ahead);

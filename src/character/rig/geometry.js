'worklet';

import { faceGeometry } from './face';
import { headGeometry } from './head';
import { limbGeometry } from './limbs';
import { skeletonOf } from './skeleton';
import { trunkGeometry } from './trunk';
import { warmthGeometry } from './warmth';

/**
 * One frame of めぶまる: path data or a matrix for each part in `layers.js`.
 * `felt` names the part on which any warmth shows.
 */
export const geometryOf = (pose, stage, felt) => {
  const bones = skeletonOf(pose, stage);
  return {
    ...trunkGeometry(bones, pose),
    ...limbGeometry(bones, pose),
    ...warmthGeometry(bones, pose, felt),
    ...headGeometry(bones, pose),
    ...faceGeometry(bones, pose),
  };
};

'worklet';

import { headGeometry } from './head';
import { limbGeometry } from './limbs';
import { skeletonOf } from './skeleton';
import { trunkGeometry } from './trunk';

/** One frame of めぶまる: path data or a matrix for each part in `layersOf`. */
export const geometryOf = (pose, stage) => {
  const bones = skeletonOf(pose, stage);
  return {
    ...trunkGeometry(bones, pose),
    ...limbGeometry(bones, pose),
    ...headGeometry(bones, pose),
  };
};

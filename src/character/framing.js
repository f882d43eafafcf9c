import { UPRIGHT } from './motion/moods';
import { HEAD_RADII, HEAD_SCALE } from './rig/head';
import { skeletonOf } from './rig/skeleton';
import { sprouts } from './sprouts';

/* Boxes around めぶまる, who stands on (0, 0) and is taller at each stage. */

const headHeightAt = stage => skeletonOf(UPRIGHT, stage).head.origin[1];

const boxOf = (stage, halfWidth, above, below) => {
  const crown = (HEAD_RADII[1] + sprouts[stage].height) * HEAD_SCALE;
  const top = Math.round(headHeightAt(stage) + crown + above);
  return [-halfWidth, -top, halfWidth * 2, top + below];
};

export const portraitBox = stage => boxOf(stage, 108, 12, 14);

/** Has room for every move and its arrows. */
export const moveBox = stage => boxOf(stage, 146, 40, 22);

export const thumbnailBox = stage => boxOf(stage, 134, 22, 14);

export const celebrationBox = stage => boxOf(stage, 170, 44, 32);

export const gardenBox = stage => boxOf(stage, 198, 4, 80);

/** A square of `size`, centred `drop` below the middle of the head. */
export const closeUpBox = (stage, size, drop) => [
  -size / 2,
  drop - headHeightAt(stage) - size / 2,
  size,
  size,
];

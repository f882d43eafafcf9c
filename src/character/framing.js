import { UPRIGHT } from './motion/stances';
import { HEAD_RADII } from './rig/head';
import { skeletonOf } from './rig/skeleton';
import { sprouts } from './sprouts';

/* Boxes around めぶまる, who stands on (0, 0) and is taller at each stage. */

const headYOf = (pose, stage) => skeletonOf(pose, stage).head.at[1];

const crownYOf = (pose, stage) =>
  Math.round(headYOf(pose, stage) - HEAD_RADII[1] - sprouts[stage].height);

const boxOf = (stage, halfWidth, above, below) => {
  const top = crownYOf(UPRIGHT, stage) - above;
  return [-halfWidth, top, halfWidth * 2, below - top];
};

export const portraitBox = stage => boxOf(stage, 112, 12, 14);

/** Has room for a wave, or a phone held out. */
export const sceneBox = stage => boxOf(stage, 130, 22, 18);

export const celebrationBox = stage => boxOf(stage, 170, 44, 32);

export const gardenBox = stage => boxOf(stage, 198, 10, 80);

/** A square of `size`, centred `drop` below the middle of the head. */
export const closeUpBox = (stage, size, drop) => [
  -size / 2,
  drop + headYOf(UPRIGHT, stage) - size / 2,
  size,
  size,
];

// A frame ends `below` the joint that it is measured `from`.
const FRAMES = {
  face: { halfWidth: 96, from: 'shoulders', below: 44, deskBelow: 12 },
  desk: { halfWidth: 112, from: 'pelvis', below: 40, deskBelow: 12 },
  wide: { halfWidth: 128, from: 'pelvis', below: 44, deskBelow: 12 },
  whole: { halfWidth: 128, from: 'ground', below: 40, deskBelow: 150 },
};

/** What is in view for a move from pose `first` to `last`, and where the desk is. */
export const shotOf = (frame, first, last, stage) => {
  const { halfWidth, from, below, deskBelow } = FRAMES[frame];
  const bones = skeletonOf(first, stage);
  const top = crownYOf(last, stage) - 26;
  const left = 16 * bones.ground.ahead - halfWidth;
  return {
    box: [left, top, halfWidth * 2, bones[from].at[1] + below - top],
    deskY: bones.pelvis.at[1] + deskBelow,
  };
};

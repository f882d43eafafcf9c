import { poseOf } from '../rig/pose';

/* The poses that めぶまる stands in, outside a move. */

export const VIEWS = {
  front: {},
  side: {
    facing: 75,
    left: { arm: 34, forearm: 80, shoulderForward: 1 },
    right: { arm: 4, forearm: 10 },
  },
  back: { facing: 180 },
};

/** How めぶまる stands at each stage: bowed at first, upright when grown. */
export const RESTING = [
  { facing: 28, slouch: 16, bow: 15, tilt: 4, glide: 0.3 },
  { facing: 24, slouch: 11, bow: 11, glide: 0.3 },
  { facing: 18, slouch: 7, bow: 8, glide: 0.2 },
  { facing: 10, slouch: 3, bow: 4 },
  { mouthOpen: 0.5, both: { arm: 36, forearm: 44 } },
  { bow: -5, mouthOpen: 0.8, both: { arm: 84, forearm: 136 } },
].map(poseOf);

export const UPRIGHT = poseOf({});

export const CHEERING = poseOf({
  lids: 1,
  joy: 1,
  mouthOpen: 0.8,
  bow: -6,
  tall: 0.5,
  both: { arm: 104, forearm: 140, shrug: 0.4 },
});

export const WAVING = poseOf({
  mouthOpen: 0.7,
  tilt: -7,
  right: { arm: 92, forearm: 142, shrug: 0.2 },
});

export const LOOKING_DOWN = poseOf({
  ...VIEWS.side,
  slouch: 10,
  bow: 16,
  phone: 1,
  phoneTilt: 76,
  right: { arm: 36, forearm: 92, shoulderForward: 1 },
});

export const LOOKING_UP = poseOf({
  ...VIEWS.side,
  bow: -4,
  glide: -0.3,
  mouthOpen: 0.4,
  phone: 1,
  right: { arm: 108, forearm: 126, shrug: 0.5, shoulderForward: 2.2 },
});

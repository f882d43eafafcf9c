'worklet';

import { shareOf } from '../../utils/numbers';
import { poseOf } from '../rig/pose';

/** Breath, blink and sway all come round again after this long. */
export const IDLE_LOOP_SEC = 12;

const BLINKS_AT_SEC = [2.2, 6.4, 6.8, 10.3];

const HAPPY_FACE = { lids: 1, joy: 1, mouthOpen: 0.8 };

const PHONE_IN_HAND = {
  phone: 1,
  phoneTilt: 68,
  left: { armLift: 28, armSwing: 95, forearmLift: 88, forearmSwing: 112 },
};

/** How めぶまる stands at each stage: bowed at first, upright when grown. */
export const RESTING = [
  { facing: 42, slouch: 16, bow: 15, glide: 0.3, ...PHONE_IN_HAND },
  { facing: 30, slouch: 13, bow: 13, glide: 0.3 },
  { facing: 22, slouch: 8, bow: 9, glide: 0.2 },
  { facing: 12, slouch: 3, bow: 4 },
  { mouthOpen: 0.5, both: { armLift: 38, forearmLift: 42, forearmSwing: 10 } },
  {
    bow: -5,
    mouthOpen: 0.8,
    both: { armLift: 82, forearmLift: 120, forearmSwing: 5 },
  },
].map(poseOf);

export const UPRIGHT = poseOf({});

export const CHEERING = poseOf({
  ...HAPPY_FACE,
  bow: -6,
  tall: 0.6,
  both: { armLift: 106, forearmLift: 126, forearmSwing: 5 },
});

export const WAVING = poseOf({
  mouthOpen: 0.7,
  tilt: -7,
  right: { armLift: 96, forearmLift: 132, forearmSwing: 5 },
});

export const LOOKING_DOWN = poseOf({
  ...PHONE_IN_HAND,
  facing: 68,
  slouch: 12,
  bow: 18,
  phoneTilt: 84,
});

export const LOOKING_UP = poseOf({
  facing: 68,
  bow: -5,
  tall: 0.5,
  mouthOpen: 0.4,
  phone: 1,
  left: { ...PHONE_IN_HAND.left, handToEyes: 1, shoulderForward: 1.2 },
});

/** Adds the breathing, blinking and sprout's sway that go on under any pose. */
export const alive = (pose, seconds) => {
  const at = (seconds + IDLE_LOOP_SEC) % IDLE_LOOP_SEC;
  const wave = cycles => Math.sin((2 * Math.PI * cycles * at) / IDLE_LOOP_SEC);
  const fromBlink = Math.min(...BLINKS_AT_SEC.map(sec => Math.abs(at - sec)));
  return {
    ...pose,
    breath: pose.breath + 0.35 * wave(3),
    sway: pose.sway + 4 * wave(4),
    lids: Math.max(pose.lids, shareOf(fromBlink, 0.13, 0.03)),
  };
};

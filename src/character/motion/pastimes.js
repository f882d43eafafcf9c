import { blended } from '../rig/pose';
import { CHEERING, RESTING } from './stances';

/* How めぶまる spends its time in the garden. Its posture is always its stage's. */

const ON_ITS_PHONE = {
  phone: 1,
  phoneSide: 0,
  phoneTilt: 8,
  both: { arm: 14, forearm: -78 },
};

const GLAD = { lids: 1, joy: 1 };

/** Before the day's care it looks at its phone. After, it meets the user's eye. */
export const gardenPoseOf = (stage, isDone) => {
  const resting = { ...RESTING[stage], phoneSide: 0 };
  return blended(
    resting,
    isDone
      ? { turn: -resting.facing, bow: -resting.slouch / 2, mouthOpen: 0.6 }
      : { ...ON_ITS_PHONE, bow: Math.max(resting.bow, 11), mouthOpen: 0 },
  );
};

const BEFORE_CARE = [
  { ...GLAD, mouthOpen: 0.6, tilt: -5 },
  { bow: -2, turn: -26, glance: -0.3 },
  { tilt: 9, phoneTilt: -10, pucker: 1, mouthOpen: 0.3 },
];

const AFTER_CARE = [
  { tilt: -7, right: { arm: 92, forearm: 142, shrug: 0.2 } },
  { ...GLAD, tall: 0.7, both: { arm: 112, forearm: 140, shrug: 0.6 } },
  { turn: 30, bow: 9, glance: 0.2, both: { arm: 30, forearm: 30 } },
  { ...GLAD, lean: -6, tilt: -8, mouthOpen: 0, both: { arm: 8, forearm: -46 } },
];

const DOZE = {
  lids: 1.6,
  mouthOpen: 0,
  tilt: 10,
  both: ON_ITS_PHONE.both,
};

/** What it does now and then, as { pose, holdMs }. At night it only dozes off. */
export const pastimesOf = (stage, isDone, isNight) => {
  const pose = gardenPoseOf(stage, isDone);
  const awake = isDone ? AFTER_CARE : BEFORE_CARE;
  return (isNight ? [DOZE] : awake).map(change => ({
    pose: blended(pose, change),
    holdMs: isNight ? 20_000 : 2200,
  }));
};

/** Its answer to a tap. */
export const delightOf = (stage, isDone) => ({
  pose: isDone
    ? CHEERING
    : blended(gardenPoseOf(stage, false), {
        ...GLAD,
        mouthOpen: 0.8,
        bow: -6,
        tall: 0.5,
      }),
  holdMs: 900,
});

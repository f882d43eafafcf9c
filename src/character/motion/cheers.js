import { poseOf } from '../rig/pose';
import { CHEERING } from './stances';

const BEAMING = { lids: 1, joy: 1 };

/** The ways in which めぶまる is glad that care is done. */
export const cheers = {
  hooray: CHEERING,
  fistUp: poseOf({
    mouthOpen: 0.9,
    tall: 0.5,
    lean: -5,
    tilt: -6,
    right: { arm: 112, forearm: 150, shrug: 0.6 },
    left: { arm: 52, forearm: -38 },
  }),
  skip: poseOf({
    ...BEAMING,
    mouthOpen: 0.6,
    lean: -6,
    tilt: -5,
    both: { arm: 58, forearm: 138 },
    right: { kneeLift: 0.8 },
  }),
  dance: poseOf({
    ...BEAMING,
    mouthOpen: 0.8,
    lean: 9,
    tilt: 6,
    left: { arm: 104, forearm: 126, shrug: 0.3 },
    right: { arm: 58, forearm: 76 },
  }),
  proud: poseOf({
    ...BEAMING,
    bow: -8,
    tall: 0.5,
    both: { arm: 52, forearm: -38 },
  }),
  openArms: poseOf({
    mouthOpen: 1,
    tilt: 8,
    tall: 0.3,
    both: { arm: 66, forearm: 92 },
  }),
};

'worklet';

import { cosDeg, mix, sinDeg } from '../../utils/numbers';
import { between, GROUND, moved, offset, pointIn, rotated } from './space';

const NECK_LENGTHS = [17, 22, 28, 34, 40, 46];
const PELVIS_HEIGHT = { standing: 39, seated: 33 };
const UPPER_ARM = 27;
const FOREARM = 23;

/** The seat is this far behind where めぶまる stands. */
export const SEAT_BEHIND = 24;

const spineOf = (pose, stage) => {
  const ground = rotated(GROUND, pose.facing, 0, 0);
  const height = mix(PELVIS_HEIGHT.standing, PELVIS_HEIGHT.seated, pose.sit);
  const stretch = pose.tall * 3 + pose.breath * 1.5;
  const next = (frame, length, share) =>
    rotated(
      moved(frame, 0, length, 0),
      pose.twist * share,
      pose.slouch * share,
      pose.lean * share * 0.7,
    );

  const seat = moved(ground, 0, height, -SEAT_BEHIND * pose.sit);
  const pelvis = rotated(seat, 0, pose.hinge, pose.lean * 0.3);
  // A rounded back bulges behind the hips.
  const waist = moved(next(pelvis, 21, 0.35), 0, 0, -pose.slouch * 0.22);
  const chest = next(waist, 21 + stretch, 0.4);
  const shoulders = next(chest, 16 + stretch, 0.25);

  const half = (NECK_LENGTHS[stage] + pose.tall * 8) / 2;
  const bent = (share, origin) => ({
    ...rotated(shoulders, pose.turn, pose.bow * share, pose.tilt * share),
    origin,
  });
  const collar = bent(0.3, pointIn(shoulders, 0, 11, pose.glide * 2));
  const neck = bent(0.65, pointIn(collar, 0, half, pose.glide * 6));
  const nape = bent(1, pointIn(neck, 0, half, pose.glide * 7));
  const head = moved(nape, 0, 39, 3);
  return { ground, pelvis, waist, chest, shoulders, collar, neck, nape, head };
};

const armOf = (spine, pose, limb, side, stage) => {
  const scale = 1 + stage * 0.02 + limb.armStretch;
  const bone = (start, length, lift, swing) =>
    offset(
      start,
      spine.shoulders,
      length * scale * sinDeg(lift) * cosDeg(swing) * side,
      length * scale * -cosDeg(lift),
      length * scale * sinDeg(lift) * sinDeg(swing),
    );
  const shoulder = pointIn(
    spine.shoulders,
    (33 + pose.breath * 2 - pose.blades * 5) * side,
    limb.shrug * 17 - 9,
    limb.shoulderForward * 12,
  );
  const elbow = bone(shoulder, UPPER_ARM, limb.armLift, limb.armSwing);
  const hand = bone(elbow, FOREARM, limb.forearmLift, limb.forearmSwing);

  // Eye level depends on the neck, so no fixed angles reach it at every stage.
  const raisedHand = offset(spine.nape.origin, spine.ground, 12 * side, 0, 102);
  const raisedElbow = offset(shoulder, spine.ground, 0, stage * 2 + 2, 46);
  return {
    shoulder,
    elbow: between(elbow, raisedElbow, limb.handToEyes),
    hand: between(hand, raisedHand, limb.handToEyes),
  };
};

const legOf = (spine, pose, limb, side) => {
  const joint = (standing, seated, lifted, stretched) => {
    const [x, y, z] = between(standing, seated, pose.sit).map(
      (value, axis) =>
        value +
        lifted[axis] * limb.kneeLift +
        stretched[axis] * limb.footForward,
    );
    return pointIn(spine.ground, x * side, y, z);
  };
  return {
    hip: joint([21, 27, 0], [26, 29, 0], [2, 4, 4], [0, 0, 0]),
    knee: joint([21, 20, 0], [26, 35, 28], [2, 22, 24], [0, 0, 0]),
    ankle: joint([21, 8, 0], [26, 10, 32], [2, 18, 20], [0, 15, 20]),
  };
};

/** Where every joint is, for a pose at a stage of growth. */
export const skeletonOf = (pose, stage) => {
  const spine = spineOf(pose, stage);
  const limbs = (limb, side) => ({
    ...armOf(spine, pose, limb, side, stage),
    ...legOf(spine, pose, limb, side),
  });
  return { ...spine, right: limbs(pose.right, 1), left: limbs(pose.left, -1) };
};

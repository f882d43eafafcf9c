'worklet';

import { cosDeg, mix, shareOf, sinDeg } from '../../utils/numbers';
import { jointAt, pointOn } from './joints';

export const ARM_RADIUS = 12;
export const LEG_RADIUS = 13;
export const NECK_RADIUS = 20;

/** How far out and up each arm leaves the trunk, on its way round the shoulder. */
export const armRootOf = (pose, shrug) => [
  22 + pose.breath * 2 - pose.blades * 4,
  8 + shrug * 10,
];

const UPPER_ARM = 26;
const FOREARM = 23;
const THIGH = 28;
const SHIN = 24;
const ANKLE_HEIGHT = 14;

// Seated, the hips slide forward in the body, so that the lap shows.
const HIP_SLIDE = 28;
export const LAP = HIP_SLIDE + THIGH;

const spineOf = (pose, stage) => {
  const ground = jointAt([0, 0], 0, pose.facing);
  const slantBy = (right, forward) =>
    right * ground.across + forward * ground.ahead;
  const stretch = pose.tall * 3 + pose.breath * 2;
  const rise = (from, length, front, share) =>
    jointAt(
      pointOn(from, 0, length, front),
      slantBy(pose.lean * share, pose.hinge + pose.slouch * share),
      pose.facing + pose.twist * share,
    );

  const hipHeight = ANKLE_HEIGHT + SHIN + THIGH * cosDeg(90 * pose.sit);
  const pelvis = jointAt(
    [0, -hipHeight - mix(-15, 8, pose.sit)],
    slantBy(pose.lean * 0.35, pose.hinge),
    pose.facing,
  );
  // A rounded back bulges behind the hips.
  const waist = rise(pelvis, 19, -pose.slouch * 0.25, 0.55);
  const chest = rise(waist, 20 + stretch, -pose.slouch * 0.1, 0.85);
  const shoulders = rise(chest, 12 + stretch, 0, 1);

  // Seen from the front, a bow brings the chin down over the neck.
  const nod = sinDeg(pose.bow + pose.slouch + pose.hinge) * ground.across;
  const neckLength = 8 + stage * 2.4 + pose.tall * 7;
  const facing = pose.facing + pose.twist + pose.turn;
  const bend = pose.tilt * ground.across + pose.bow * sinDeg(facing);
  const bent = (at, share) =>
    jointAt(at, shoulders.slant + bend * share, facing);
  const collar = bent(pointOn(shoulders, 0, 27, pose.glide * 4), 0.45);
  const nape = bent(
    pointOn(collar, 0, neckLength - nod * 16, pose.glide * 6),
    1,
  );
  const head = bent(pointOn(nape, 0, 44 - nod * 10, 3 + pose.glide * 6), 1);
  return {
    ground,
    hipHeight,
    pelvis,
    waist,
    chest,
    shoulders,
    collar,
    nape,
    head: { ...head, facing, nod },
  };
};

const boneEnd = ([x, y], length, degrees, across = 1) => [
  x + length * sinDeg(degrees) * across,
  y + length * cosDeg(degrees),
];

const armOf = ({ ground, shoulders }, pose, limb, side, stage) => {
  // The arms grow with the neck, so that a hand can always reach eye level.
  const growth = 1 + stage * 0.02;
  const outward = side * Math.sign(ground.across);
  const way = mix(outward, 1, shareOf(ground.ahead, 0.65, 0.95));
  const [out, up] = armRootOf(pose, limb.shrug);
  const round = mix(15, 11, shareOf(limb.arm, 40, 100));
  const front = limb.shoulderForward * 12;
  const root = pointOn(shoulders, out * side, up, front / 2);
  const shoulder = pointOn(
    shoulders,
    (out + round) * side,
    limb.shrug * 16,
    front,
  );
  const elbow = boneEnd(
    shoulder,
    UPPER_ARM * growth,
    limb.arm * way - shoulders.slant,
  );
  const hand = boneEnd(
    elbow,
    FOREARM * growth,
    limb.forearm * way - shoulders.slant,
    cosDeg(limb.forearmSwivel),
  );
  return { root, shoulder, elbow, hand };
};

const legOf = ({ ground, hipHeight }, pose, limb, side) => {
  const ahead = ground.ahead * (1 - pose.legsTucked);
  const hip = [
    20 * side * ground.across + HIP_SLIDE * pose.sit * ahead,
    -hipHeight,
  ];
  const knee = boneEnd(hip, THIGH, 90 * pose.sit + 62 * limb.kneeLift, ahead);
  const kick = 62 * limb.footLift + 14 * limb.kneeLift;
  const ankle = boneEnd(knee, SHIN, kick, ahead);
  const toe = boneEnd(ankle, 10, 90 + kick, ahead ** 3);
  return { hip, knee, ankle, toe };
};

/** Where every joint is, for a pose at a stage of growth. The feet are at y = 0. */
export const skeletonOf = (pose, stage) => {
  const spine = spineOf(pose, stage);
  const limbs = (limb, side) => ({
    ...armOf(spine, pose, limb, side, stage),
    ...legOf(spine, pose, limb, side),
  });
  return { ...spine, right: limbs(pose.right, 1), left: limbs(pose.left, -1) };
};

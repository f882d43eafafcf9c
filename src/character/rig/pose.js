'worklet';

/*
 * A pose is a flat set of numbers: angles in degrees, the rest from 0 to 1.
 * めぶまる faces the user as a mirror does, so its right is the screen's right.
 */
const NEUTRAL = {
  facing: 0, // 0 from the front, 180 from behind
  sit: 0,
  legsTucked: 0, // out of sight, behind a desk
  hinge: 0, // forward from the hips
  slouch: 0, // forward along the spine
  lean: 0,
  twist: 0,
  tall: 0,
  breath: 0,
  belly: 0,
  blades: 0,
  bow: 0, // negative looks up
  tilt: 0,
  turn: 0,
  glide: 0, // negative draws the chin in
  sway: 0,
  lids: 0,
  joy: 0,
  brows: 0, // they stay put, which shows that only the eyes move
  glance: 0,
  mouthOpen: 0,
  pucker: 0,
  phone: 0,
  phoneSide: 1, // -1 in the left hand, 1 in the right
  phoneTilt: 0,
};

// An arm's bones hang at 0 and are level at 90: outward when seen from the
// front or the back, and forward when seen from the side.
const NEUTRAL_SIDE = {
  shrug: 0,
  shoulderForward: 0,
  shoulderLine: 0, // runs the arm's line up to the shoulder, to show it move
  arm: 28,
  forearm: 17,
  forearmSwivel: 0, // about the upper arm: 90 points at the viewer
  fingers: 0,
  kneeLift: 0,
  footLift: 0,
  warmth: 0,
};

const LATERAL = ['lean', 'twist', 'tilt', 'turn', 'sway', 'glance'];

const pull = (values, from, target, share) => {
  const result = { ...values };
  for (const name in target) {
    if (typeof target[name] === 'number') {
      result[name] += (target[name] - from[name]) * share;
    }
  }
  return result;
};

/**
 * Adds to `pose` a share of the way from `from` to `target`. A target names only
 * what it changes, with the limbs under `both`, `right` or `left`.
 */
export const layered = (pose, from, target, share) => {
  const result = pull(pose, from, target, share);
  for (const side of ['right', 'left']) {
    const limbs = { ...target.both, ...target[side] };
    result[side] = pull(pose[side], from[side], limbs, share);
  }
  return result;
};

export const blended = (pose, target, share = 1) =>
  layered(pose, pose, target, share);

export const poseOf = target =>
  blended({ ...NEUTRAL, right: NEUTRAL_SIDE, left: NEUTRAL_SIDE }, target);

export const mirrored = pose => {
  const result = { ...pose, right: pose.left, left: pose.right };
  for (const name of LATERAL) {
    result[name] = -pose[name];
  }
  return result;
};

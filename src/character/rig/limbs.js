'worklet';

import { matrixAt } from '../../drawing/matrices';
import {
  between,
  NO_PATH,
  pointAround,
  polyline,
  roundedLine,
} from '../../drawing/paths';
import { angleOf, mix } from '../../utils/numbers';
import { ARM_RADIUS } from './skeleton';

/* A limb is one line along its bones, which `layers.js` strokes fat and round. */

// Two arms whose bones are nearer than this share a line.
const TOUCHING = 2 * ARM_RADIUS + 4;

const FINGER_DEGREES = [-76, -36, 0, 36, 76];

const fingersOf = ({ elbow, hand }, spread) => {
  const heading = angleOf(hand[0] - elbow[0], elbow[1] - hand[1]);
  const finger = degrees =>
    polyline([
      hand,
      pointAround(hand[0], hand[1], mix(7, 18, spread), heading + degrees),
    ]);
  return spread > 0.02 ? FINGER_DEGREES.map(finger).join('') : '';
};

const sideOf = (bones, pose, name, side) => {
  const { root, shoulder, elbow, hand, hip, knee, ankle, toe } = bones[name];
  const armpit = between(
    shoulder,
    elbow,
    mix(0.5, 0.22, pose[name].shoulderLine),
  );
  const { arm, forearm, forearmSwivel } = pose[name];
  const isHandOverArm =
    forearm - arm > 125 || Math.abs(forearmSwivel - 90) < 45;
  return {
    isFar: bones.shoulders.ahead * side > 0.7,
    arm: roundedLine([root, shoulder, elbow, hand], 14),
    armSeam: roundedLine([armpit, elbow, hand], 14),
    hand: isHandOverArm ? polyline([between(elbow, hand, 0.9), hand]) : '',
    wrist: isHandOverArm ? polyline([between(elbow, hand, 0.5), hand]) : '',
    leg: pose.legsTucked < 1 ? roundedLine([hip, knee, ankle, toe], 3) : '',
    fingers: fingersOf(bones[name], pose[name].fingers),
  };
};

const areArmsApart = ({ right, left }) => {
  const across = ({ root, shoulder, elbow, hand }) =>
    [root, shoulder, elbow, hand].map(joint => joint[0]);
  const gapTo = (one, other) =>
    Math.min(...across(one)) - Math.max(...across(other));
  return Math.max(gapTo(right, left), gapTo(left, right)) > TOUCHING;
};

export const limbGeometry = (bones, pose) => {
  const right = sideOf(bones, pose, 'right', 1);
  const left = sideOf(bones, pose, 'left', -1);
  const pathOf = (part, isFar, ...sides) =>
    sides.map(side => (side.isFar === isFar ? side[part] : '')).join('') ||
    NO_PATH;
  const crossing = areArmsApart(bones) ? [] : [left];
  const rightness = (1 + pose.phoneSide) / 2;
  const phoneWidth = 0.6 + 0.4 * Math.abs(bones.ground.across);
  return {
    farArm: pathOf('arm', true, right, left),
    farLeg: pathOf('leg', true, right, left),
    arms: pathOf('arm', false, right, left),
    legs: pathOf('leg', false, right, left),
    fingers: pathOf('fingers', false, right, left),
    hands: pathOf('hand', false, right, left),
    wrists: pathOf('wrist', false, right, left),
    seams: pathOf('armSeam', false, right, left),
    crossingArm: pathOf('arm', false, ...crossing),
    crossingSeam: pathOf('armSeam', false, ...crossing),
    phone: matrixAt(
      pose.phone
        ? between(bones.left.hand, bones.right.hand, rightness)
        : [0, 0],
      pose.phoneTilt,
      pose.phone * phoneWidth,
      pose.phone,
    ),
  };
};

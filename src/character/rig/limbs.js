'worklet';

import { matrixAt } from '../../drawing/matrices';
import { circle, curve, NO_PATH } from '../../drawing/paths';
import { clamp, cosDeg, sinDeg } from '../../utils/numbers';
import { between, onScreen } from './space';

const SHOULDER = 12;
const ELBOW = 10.5;
const KNEE = 13;

/**
 * An outline through points given as [across, beyond] from a bone's far end.
 * It is left open at the root, where it melts into the part before it.
 */
const boneOutline = (root, end, rootRadius, tip) => {
  const [rootX, rootY] = onScreen(root);
  const [x, y] = onScreen(end);
  const length = Math.hypot(x - rootX, y - rootY) || 1;
  const dx = (x - rootX) / length;
  const dy = (y - rootY) / length;
  // Points that close up toward the tip keep the long sides from rippling.
  const edge = (across, tipEnd) =>
    [0, 0.5, 0.8].map(share => between([across, -length], tipEnd, share));
  const points = [
    ...edge(-rootRadius, tip[0]),
    ...tip,
    ...edge(rootRadius, tip[tip.length - 1]).reverse(),
  ];
  return curve(
    points.map(([across, beyond]) => [
      x + across * dy + beyond * dx,
      y - across * dx + beyond * dy,
    ]),
  );
};

const around = (degrees, radius) => [
  radius * sinDeg(degrees),
  radius * cosDeg(degrees),
];

const roundTip = radius =>
  [-90, -45, 0, 45, 90].map(degrees => around(degrees, radius));

const KNEE_TIP = roundTip(KNEE);
const ELBOW_TIP = roundTip(ELBOW);

// Finger tips and the dips between them, in turn.
const HAND_ANGLES = [-84, -58, -30, 0, 30, 58, 84];

const handTip = fingers => {
  const spread = Math.max(0, fingers);
  const fist = Math.max(0, -fingers);
  const tip = 10.5 + spread * 10 + fist * 2.5;
  const dip = 10.5 + spread * 3;
  return [
    [-10.5 + spread, -5],
    ...HAND_ANGLES.flatMap((degrees, index) =>
      index % 2
        ? [around(degrees, dip)]
        : [around(degrees - 8, tip), around(degrees + 8, tip)],
    ),
    [10.5 - spread, -5],
  ];
};

/** `toes` is where they point on screen, from -1 (left) to 1 (right). */
const footTip = toes => {
  const right = Math.max(0, toes) * 11;
  const left = Math.max(0, -toes) * 11;
  return [
    [-12.5 - left * 0.2, -6],
    [-13 - left, 1.5],
    [-7.5 - left, 7.5],
    [7.5 + right, 7.5],
    [13 + right, 1.5],
    [12.5 + right * 0.2, -6],
  ];
};

const disc = (point, radius) => {
  const [x, y] = onScreen(point);
  return radius > 0.5 ? circle(x, y, radius) : NO_PATH;
};

const sideGeometry = (bones, pose, name, side) => {
  const { shoulder, elbow, hand, hip, knee, ankle } = bones[name];
  const { right, forward } = bones.ground;
  const nearness = right[2] * side;
  const isArmNear = nearness > -0.55;
  const isKneeOut = pose.sit + pose[name].kneeLift > 0.05;
  const isLegNear = isKneeOut && isArmNear && forward[2] > -0.55;
  const toes = clamp(forward[0] + right[0] * side * 0.4, -1, 1);
  const geometry = {};
  const put = (part, isNear, path) => {
    geometry[`near.${name}.${part}`] = isNear ? path : NO_PATH;
    geometry[`far.${name}.${part}`] = isNear ? NO_PATH : path;
  };

  put('thigh', isLegNear, boneOutline(hip, knee, 14, KNEE_TIP));
  put('shin', isLegNear, boneOutline(knee, ankle, KNEE, footTip(toes)));
  put('arm', isArmNear, boneOutline(shoulder, elbow, SHOULDER, ELBOW_TIP));
  put(
    'forearm',
    isArmNear,
    boneOutline(elbow, hand, ELBOW, handTip(pose[name].fingers)),
  );
  // A rim behind the body and a patch over it make the shoulder part of both.
  geometry[`${name}.shoulderRim`] = disc(shoulder, SHOULDER);
  geometry[`${name}.shoulderPatch`] = disc(shoulder, SHOULDER - 1.7);
  geometry[`${name}.shoulderGlow`] = disc(
    shoulder,
    isArmNear ? pose[name].shoulderGlow * 8 : 0,
  );
  return geometry;
};

export const limbGeometry = (bones, pose) => {
  const rightness = (1 + pose.phoneSide) / 2;
  const grip = onScreen(between(bones.left.hand, bones.right.hand, rightness));
  const phoneWidth = 0.5 + 0.5 * Math.abs(bones.ground.forward[2]);
  return {
    ...sideGeometry(bones, pose, 'right', 1),
    ...sideGeometry(bones, pose, 'left', -1),
    phone: matrixAt(grip, pose.phoneTilt, pose.phone * phoneWidth, pose.phone),
  };
};

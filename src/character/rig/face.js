'worklet';

import { matrixAt } from '../../drawing/matrices';
import { bend, circle, ellipse, NO_PATH, polyline } from '../../drawing/paths';
import { cosDeg, mix, shareOf, sinDeg } from '../../utils/numbers';
import { HEAD_RADII } from './head';

/** Half the distance between the eyes, seen from the front. */
export const EYE_SPREAD = 19;

const FACE_RADIUS = 51;
const EYE_DEGREES = 22;
const CHEEK_DEGREES = 41;

// A true profile would hide one eye, so the face stops turning at three quarters.
const shownTurn = degrees => {
  const size = Math.abs(degrees);
  return (
    Math.sign(degrees) *
    (37 * shareOf(size, 0, 38) + 143 * shareOf(size, 85, 180))
  );
};

/** Where a feature sits across the face, and how much of its width shows. */
const spotsAt = (turn, ...offsets) =>
  offsets
    .map(degrees => ({
      x: FACE_RADIUS * sinDeg(turn + degrees),
      width: Math.sqrt(shareOf(cosDeg(turn + degrees), 0.3, 0.9)),
    }))
    .filter(spot => spot.width > 0);

const drawEach = (spots, draw) => spots.map(draw).join('') || NO_PATH;

const eyeGeometry = (pose, turn, y) => {
  const eyes = spotsAt(turn, -EYE_DEGREES, EYE_DEGREES);
  const isShut = pose.lids > 0.7;
  const glance = pose.glance * 8;
  const lid = (x, half, level, arch) =>
    bend([x - half, y + level], [x, y + level + arch], [x + half, y + level]);
  return {
    pupils: drawEach(isShut ? [] : eyes, ({ x, width }) =>
      ellipse(
        x + glance,
        y + 3 * pose.lids,
        2.6 + 2 * width,
        6 * (1 - pose.lids),
      ),
    ),
    glints: drawEach(pose.lids < 0.2 ? eyes : [], ({ x }) =>
      circle(x + glance * 1.1 + 1.1, y - 2.2, 1.7),
    ),
    lashes: drawEach(isShut || pose.brows > 0.3 ? eyes : [], ({ x, width }) =>
      isShut
        ? lid(x, 2 + 5 * width, 1, mix(7, -9, pose.joy))
        : lid(x, 6 * pose.brows, -13, -5),
    ),
  };
};

const mouthGeometry = (pose, turn, y) => {
  const spots = spotsAt(turn, 0);
  const { mouthOpen, pucker } = pose;
  const isOpen = mouthOpen > 0.12;
  const lip = ({ x, width }, half, depth) =>
    bend([x - half * width, y], [x, y + depth], [x + half * width, y]);
  return {
    smile: drawEach(isOpen ? [] : spots, spot => lip(spot, 5.5, 6)),
    mouth: drawEach(isOpen ? spots : [], spot =>
      pucker > 0.1
        ? ellipse(spot.x, y + 4, 2 + 4.5 * mouthOpen, 1.5 + 7 * mouthOpen)
        : `${lip(spot, 5.5 + 2 * mouthOpen, 6 + 14 * mouthOpen)}Z`,
    ),
  };
};

const glassesGeometry = (turn, y) => {
  const centre = FACE_RADIUS * cosDeg(EYE_DEGREES) * sinDeg(turn);
  const width = cosDeg(turn);
  const temple = side => {
    const edge = (HEAD_RADII[0] - 1) * side;
    if (width <= 0) {
      return polyline([
        [edge, y - 3],
        [edge + 16 * side * width, y - 1],
      ]);
    }
    const hinge = centre + 34 * width * side;
    const ear = HEAD_RADII[0] * sinDeg(turn + 80 * side);
    return (ear - hinge) * side > 0
      ? polyline([
          [hinge, y - 2],
          [ear, y - 5],
        ])
      : '';
  };
  return {
    glasses: matrixAt([centre, y], 0, width, 1),
    temples: drawEach([-1, 1], temple),
  };
};

/** The face and glasses, about the middle of the head. */
export const faceGeometry = ({ head }, pose) => {
  const turn = shownTurn(head.facing);
  const y = 8 + head.nod * 26;
  return {
    cheeks: drawEach(
      spotsAt(turn, -CHEEK_DEGREES, CHEEK_DEGREES),
      ({ x, width }) => ellipse(x * 0.95, y * 0.65 + 14, 8.5 * width, 5.8),
    ),
    ...eyeGeometry(pose, turn, y),
    ...mouthGeometry(pose, turn, y * 0.85 + 12.5),
    ...glassesGeometry(turn, y),
  };
};

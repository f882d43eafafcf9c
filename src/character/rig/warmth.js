'worklet';

import { between, ellipse, NO_PATH } from '../../drawing/paths';
import { angleOf } from '../../utils/numbers';
import { pointOn } from './joints';

/** The two ends of the part where a move is felt, and perhaps its width. */
const endsOf = (felt, bones, limbs, side) => {
  const { pelvis, waist, chest, shoulders, nape } = bones;
  switch (felt) {
    case 'neckSide':
      return [pointOn(nape, 0, 0, 0), pointOn(shoulders, 31 * side, -5, 0)];
    case 'nape':
      return [pointOn(nape, 0, 6, -6), pointOn(shoulders, 0, -6, -19)];
    case 'shoulder':
      return [
        pointOn({ ...shoulders, at: limbs.shoulder }, -22 * side, 7, 0),
        between(limbs.shoulder, limbs.elbow, 0.3),
        12,
      ];
    case 'blade':
      return [
        pointOn(shoulders, 11 * side, 9, 0),
        pointOn(waist, 9 * side, 2, 0),
      ];
    case 'back':
      return [pointOn(shoulders, 0, 14, -19), pointOn(pelvis, 0, 8, -35)];
    case 'chest':
      return [pointOn(chest, -42, 13, 0), pointOn(chest, 42, 13, 0), 13];
    case 'flank':
      return [
        pointOn(chest, 27 * side, 6, 0),
        pointOn(pelvis, 31 * side, -8, 0),
      ];
  }
};

/** A glow of three rings on the part `felt`, as large as each side's warmth. */
export const warmthGeometry = (bones, pose, felt) => {
  const glowOn = (name, side, size) => {
    const scale = size * pose[name].warmth;
    if (!felt || scale < 0.05) {
      return '';
    }
    const [from, to, width = 10] = endsOf(felt, bones, bones[name], side);
    const [x, y] = between(from, to, 0.5);
    const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
    const reach = Math.hypot(dx, dy) / 2 + 2;
    return ellipse(x, y, reach * scale, width * scale, angleOf(dy, dx));
  };
  const ring = size =>
    glowOn('right', 1, size) + glowOn('left', -1, size) || NO_PATH;
  return { outerGlow: ring(1), middleGlow: ring(0.8), innerGlow: ring(0.56) };
};

'worklet';

import { matrixAt } from '../../drawing/matrices';
import { between, cubicLoop } from '../../drawing/paths';
import { shareOf, sinDeg } from '../../utils/numbers';

export const HEAD_RADII = [59, 48];

// Half of the head from crown to chin, as curves: plain, and with the face in profile.
// prettier-ignore
const ROUND = [[35, -48], [59, -23], [59, 8], [59, 22.5], [53, 32.3], [42.6, 38.4], [32.3, 44.5], [17.5, 47]];
// prettier-ignore
const PROFILE = [[33, -48], [55, -28], [58, 2], [67, 13], [63, 32], [48, 40], [37, 45.5], [18, 47]];

const outlineOf = ({ ahead }) => {
  const half = side =>
    ROUND.map((point, index) => {
      const profile = shareOf(ahead * side, 0.2, 0.6);
      const [x, y] = between(point, PROFILE[index], profile);
      return [x * side, y];
    });
  return cubicLoop([[0, -48], ...half(1), [0, 47], ...half(-1).reverse()]);
};

/** The head's place, and within it its outline and the sprout's place. */
export const headGeometry = ({ head }, pose) => ({
  head: matrixAt(head.at, head.slant, 1, 1),
  skull: outlineOf(head),
  sprout: matrixAt(
    [-5 * sinDeg(head.facing), 2 - HEAD_RADII[1] + Math.max(0, head.nod) * 22],
    pose.sway,
    1,
    1 + pose.tall * 0.12,
  ),
});

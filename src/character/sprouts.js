import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { blossom, leaf, leafPair } from '../drawing/plants';
import { outlined, placed, stroked } from '../drawing/shapes';

const PETAL = paints.pink;
const PETAL_LINE = '#B5516A';

const stem = height =>
  stroked(`M0 0Q2 ${-height / 2} 0 ${-height}`, inks.stem, 4);

/** One for each stage, growing up from (0, 0), with its height. */
export const sprouts = [
  {
    height: 26,
    shapes: [stroked('M0 0Q-1-9 3-13', inks.stem, 4), leaf(2, -12, -22, 0.8)],
  },
  { height: 36, shapes: [stem(18), leafPair(0, -17, 26, 0.95)] },
  {
    height: 48,
    shapes: [stem(30), leafPair(1, -12, 14, 1), leafPair(0, -29, 48, 0.7)],
  },
  {
    height: 58,
    shapes: [
      stem(34),
      leafPair(1, -12, 16, 1.05),
      outlined(
        'M0-32C-13-35-9-50 0-57C9-50 13-35 0-32Z',
        '#DDF2B4',
        2.8,
        inks.stem,
      ),
      stroked('M0-34Q-3-44 1-52', inks.foliage, 2),
    ],
  },
  {
    height: 64,
    shapes: [
      stem(36),
      leafPair(1, -12, 18, 1.1),
      outlined(
        'M0-34C-14-34-17-48-14-60L-6-53L0-63L6-53L14-60C17-48 14-34 0-34Z',
        PETAL,
        2.8,
        PETAL_LINE,
      ),
    ],
  },
  {
    height: 72,
    shapes: [
      stem(36),
      leafPair(1, -11, 14, 1.15),
      placed(
        { y: -48 },
        blossom({ radius: 23, fills: [PETAL], line: PETAL_LINE }),
      ),
    ],
  },
];

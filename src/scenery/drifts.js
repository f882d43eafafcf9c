import { inks } from '../constants/tokens';
import { tenths } from '../drawing/copies';
import { pointsAround, stroked } from '../drawing/shapes';
import { inTurn } from '../utils/lists';
import { clamp, cosDeg, range, sinDeg, sum } from '../utils/numbers';
import { flowerColor } from './flowers';

// [x, y, half its width, the flowers that it holds], in the order that they fill.
const DRIFTS = [
  [-150, 28, 40, 16],
  [170, 26, 28, 11],
  [-84, -14, 20, 9],
  [-150, -4, 40, 22],
  [104, -30, 30, 20],
  [-92, -62, 34, 40],
  [96, -76, 40, 60],
  [-186, -44, 26, 30],
  [176, -60, 34, 50],
  [-184, -86, 30, 70],
  [-70, -88, 44, 110],
  [170, -94, 40, 130],
  [-240, -10, 40, 40],
  [240, -14, 40, 40],
  [60, -92, 36, 150],
  [-250, -76, 44, 100],
  [250, -80, 44, 100],
];

const GOLDEN_ANGLE = 137.5;

const nearnessAt = y => clamp((y + 125) / 165, 0.2, 1);

/** A move to each flower. They spiral outward, so a drift looks whole at any count. */
const spotsIn = ([x, y, reach, most], count) =>
  range(count).map(seed => {
    const out = reach * Math.sqrt((seed + 0.5) / most);
    const degrees = seed * GOLDEN_ANGLE;
    const across = tenths(x + out * cosDeg(degrees));
    return `M${across} ${tenths(y + out * sinDeg(degrees) * 0.26)}`;
  });

// A round-ended dash is a dot, at a fifth of a circle's path data.
const DOT = 'h.1';

/** Five dots about wherever the pen is. */
const petalsOf = radius =>
  pointsAround(0, 0, 5, radius)
    .map(([x, y], index, all) => {
      const [fromX, fromY] = all[index - 1] ?? [0, 0];
      return `m${tenths(x - fromX)} ${tenths(y - fromY)}${DOT}`;
    })
    .join('');

const driftShapes = (spots, color, leaves, nearness) => {
  const size = 6 * nearness;
  const dabs = (mark, ...paint) => stroked(spots.join(mark) + mark, ...paint);
  const foliage = dabs(
    `m0 ${tenths(size * 0.6)}${DOT}`,
    leaves,
    size * 3.2 + 2,
  );
  return nearness < 0.5
    ? [foliage, dabs(DOT, color, size * 1.6 + 0.4)]
    : [
        foliage,
        dabs(petalsOf(size * 0.5), color, size * 0.8),
        dabs(DOT, inks.warmth, size * 0.5),
      ];
};

/** `count` older flowers, gathered in the colours of the `kinds` found, as { y, shapes }. */
export const driftsOf = (count, kinds, leaves) =>
  DRIFTS.flatMap((drift, index) => {
    const [, y, , most] = drift;
    const held = clamp(
      count - sum(DRIFTS.slice(0, index).map(row => row[3])),
      0,
      most,
    );
    if (held === 0 || kinds.length === 0) {
      return [];
    }
    const color = flowerColor(inTurn(kinds, index));
    return {
      y,
      shapes: driftShapes(spotsIn(drift, held), color, leaves, nearnessAt(y)),
    };
  });

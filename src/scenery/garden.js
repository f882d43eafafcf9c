import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle, dots, ellipse } from '../drawing/paths';
import { petalRing } from '../drawing/plants';
import { filled, outlined, placed, star, stroked } from '../drawing/shapes';
import { clamp, range } from '../utils/numbers';
import { farHillAt, grass } from './land';
import { motifs } from './motifs';

/*
 * One flower for each day of care. The newest stand along the front. Each new
 * one moves the oldest of those to a bed, and past the last bed to the rows on
 * the far hill, so the garden only ever fills.
 */

const FRONT_XS = [
  -52, 54, -104, 106, -156, 158, -26, 28, -78, 80, -130, 132, -180, 182,
];
const BED_XS = [-112, 112, -164, 164, -62, 62, -214, 214];
const BED_SPOTS = [
  [0, -14],
  [-10, -7],
  [10, -7],
  [-19, -2],
  [19, -2],
  [0, -3],
  [-9, -17],
  [9, -17],
  [-17, -11],
  [17, -11],
  [-9, 1],
  [9, 1],
];
const HILL_ROWS = 18;
const ROW_LENGTH = 50;

const COLORS = [
  paints.pink,
  paints.yellow,
  inks.white,
  paints.violet,
  paints.coral,
];
const colorOf = index => COLORS[index % COLORS.length];

const roundHead = petals => color =>
  [
    outlined(petals, color, 2.6),
    filled(petals, color),
    filled(circle(0, 0, 2.8), paints.orange),
  ];

const HEADS = [
  roundHead(petalRing(0, 0, 9)),
  color => [
    outlined('M0 8C-9 8-9-2-7-8L-3-4L0-9L3-4L7-8C9-2 9 8 0 8Z', color, 1.4),
  ],
  roundHead(
    range(4)
      .map(turn => ellipse(0, 0, 9, 2.7, turn * 45))
      .join(''),
  ),
];

export const FLOWER_BOX = [-18, -13, 36, 36];

export const flowerStem = [
  stroked('M0 0V20', inks.stem, 2),
  filled('M0 19Q-9 19-9 11Q-1 11 0 19Q1 11 9 11Q9 19 0 19Z', paints.pine),
];

/** The head of the flower that the `number`th day of care plants. */
export const flowerHead = number =>
  HEADS[(number - 1) % HEADS.length](colorOf(number - 1));

const sparkle = filled(
  star(13, -11, 5.5, 4) + star(-13, -5, 3.5, 4),
  inks.white,
);

const frontRow = careDays =>
  range(Math.min(careDays, FRONT_XS.length))
    .reverse()
    .map(age => {
      const number = careDays - age;
      const slot = (number - 1) % FRONT_XS.length;
      const y = slot < 6 ? 38 : 48;
      return placed({ x: FRONT_XS[slot], y, scale: age ? 0.95 : 1.25 }, [
        ...flowerStem,
        ...flowerHead(number),
        ...(age ? [] : [sparkle]),
      ]);
    });

/** Shares `count` flowers among at most `most` groups of `size`. */
const groupSizes = (count, size, most) =>
  range(clamp(Math.ceil(count / size), 0, most)).map(index =>
    Math.min(size, count - index * size),
  );

const beds = (count, scheme) =>
  groupSizes(count, BED_SPOTS.length, BED_XS.length).map((size, index) => {
    const spots = BED_SPOTS.slice(0, size);
    return placed({ x: BED_XS[index], y: 34 }, [
      filled(
        'M-25 6C-33-10-18-24 0-24C18-24 33-10 25 6Q0 10-25 6Z',
        grass[scheme].bed,
      ),
      filled(
        spots.map(spot => petalRing(...spot, 4.8)).join(''),
        colorOf(index + 2),
      ),
      filled(dots(1.4, spots), paints.orange),
    ]);
  });

const hillRows = count =>
  groupSizes(count, ROW_LENGTH, HILL_ROWS).map((size, index) => {
    const depth = 6 + Math.floor(index / 2) * 7;
    const spots = range(size).map(place => {
      const x = (index % 2 ? 1 : -1) * (40 + ((place * 19) % ROW_LENGTH) * 4);
      return `M${x} ${Math.round(farHillAt(x) + depth + (place % 2) * 2.4)}h.1`;
    });
    // A round-ended dash is a dot, at a fifth of a circle's path data.
    return stroked(spots.join(''), colorOf(Math.floor(index / 2)), 4.4);
  });

/** `keepsakes` are rows of keepsakes.json, drawn from the back to the front. */
export const gardenShapes = (careDays, keepsakes, scheme) => {
  const moved = careDays - FRONT_XS.length;
  const depthOf = ({ place }) => place.depth ?? place.y + 24 * place.scale;
  return [
    ...hillRows(moved - BED_XS.length * BED_SPOTS.length),
    ...[...keepsakes]
      .sort((one, other) => depthOf(one) - depthOf(other))
      .map(({ place, motif }) => placed(place, motifs[motif])),
    ...beds(moved, scheme),
    ...frontRow(careDays),
  ];
};

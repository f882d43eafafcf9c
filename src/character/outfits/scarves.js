import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle } from '../../drawing/paths';
import { puffs, specks } from '../../drawing/pen';
import { blossom, leaf } from '../../drawing/plants';
import { filled, outlined, placed, star, stroked } from '../../drawing/shapes';

const BAND = 'M-28-7Q0 1 28-7Q34 0 30 8Q0 18-30 8Q-34 0-28-7Z';
const THIN_BAND = 'M-24-3Q0 5 24-3Q28 1 27 5Q0 14-27 5Q-28 1-24-3Z';
const END = 'M5 8L21 6L25 39Q17 43 8 41Z';

/** Cloth with its pattern under the outline, so the edge stays clean. */
const cloth = (d, color, ...pattern) => [
  filled(d, color),
  ...pattern,
  stroked(d),
];

const stars = (...centres) =>
  filled(centres.map(centre => star(...centre, 4.6)).join(''), paints.yellow);

const swirls = (...starts) =>
  stroked(
    starts.map(start => `M${start}c2-8 11-6 9 0c-1 3-6 2-4-1`).join(''),
    inks.white,
    1.8,
  );

const posy = (x, y, radius, fill) =>
  placed({ x, y }, blossom({ radius, fills: [fill], lineWidth: 1.8 }));

/** `wrap` goes round the neck. `knot` hangs in front and turns with the chest. */
export const scarves = {
  coral: {
    wrap: cloth(BAND, paints.coral),
    knot: cloth(END, paints.coral),
  },
  bandana: {
    wrap: cloth(THIN_BAND, paints.red),
    knot: cloth(
      'M-25 1Q0 9 25 1Q17 24 0 35Q-17 24-25 1Z',
      paints.red,
      stroked('M-16 10Q-10 21 0 27Q10 21 16 10', inks.white, 1.6),
      specks(inks.white, 1.8, [0, 19], [-6, 12], [6, 12]),
    ),
  },
  stripes: {
    wrap: cloth(
      BAND,
      inks.white,
      stroked('M-21-3l-2 11M-7-1l-1 12M7-1l1 12M21-3l2 11', paints.blue, 6),
    ),
    knot: cloth(
      'M-21 6L-5 8L-6 52H-24Z',
      inks.white,
      filled(
        'M-21 14h16v7h-16zM-22 28h16v7h-16zM-23 42h17v7h-17z',
        paints.blue,
      ),
    ),
  },
  tanpopo: {
    wrap: cloth(
      BAND,
      paints.yellow,
      stroked('M-26 1Q0 10 26 1', paints.orange, 2),
    ),
    knot: [
      stroked(
        'M-17 36l-2 6M-11 38l-1 6M-5 39v6M9 37l1 6M15 35l2 6M21 33l3 6',
        inks.line,
        2.4,
      ),
      ...cloth('M-8 10L3 12L-3 39L-19 35Z', paints.yellow),
      ...cloth('M-2 12L9 9L22 31L7 37Z', paints.yellow),
      outlined(circle(0, 9, 8), paints.yellow),
    ],
  },
  ribbon: {
    wrap: cloth(THIN_BAND, paints.rose),
    knot: [
      outlined(
        'M-3 10L-16 34L-8 32L-4 38L0 16L4 38L8 32L16 34L3 10Z',
        paints.rose,
      ),
      outlined(
        'M0 9C-12-5-27-2-25 10C-25 24-10 22 0 9C10 22 25 24 25 10C27-2 12-5 0 9Z',
        paints.pink,
      ),
      outlined(circle(0, 9, 5.5), paints.rose),
    ],
  },
  dots: {
    wrap: cloth(
      BAND,
      paints.aqua,
      specks(inks.white, 2.6, [-23, 2], [-12, 7], [-2, 3], [9, 8], [21, 2]),
    ),
    knot: [
      ...cloth(
        'M17 8Q36 2 45 18Q28 24 17 8Q30 24 21 39Q7 26 17 8Z',
        paints.aqua,
        specks(inks.white, 2.4, [32, 13], [19, 21], [20, 30]),
      ),
      outlined(circle(17, 8, 5.5), paints.aqua),
    ],
  },
  necktie: {
    wrap: cloth(THIN_BAND, inks.white),
    knot: [
      ...cloth(
        'M-4 14H4L10 42L0 52L-10 42Z',
        paints.navy,
        stroked('M-5 27l9-5M-7 37l13-7M-4 45l12-6', paints.yellow, 2.2),
      ),
      outlined('M-6 5H6L4 15H-4Z', paints.navy),
      outlined('M0 4L-21-1L-13 17ZM0 4L21-1L13 17Z', inks.white),
    ],
  },
  karakusa: {
    wrap: cloth(
      'M-27-7Q0 1 27-7Q38 2 37 14Q0 28-37 14Q-38 2-27-7Z',
      paints.pine,
      swirls([-31, 10], [-18, 5], [-13, 17], [4, 17], [9, 5], [22, 11]),
    ),
    knot: [
      outlined(
        'M0 19Q-15 17-19 33Q-4 34 0 19Q4 34 19 33Q15 17 0 19Z',
        paints.pine,
      ),
      outlined(circle(0, 19, 5), paints.pine),
    ],
  },
  sailor: {
    wrap: cloth(
      'M-23-4Q0 5 23-4L38 10Q20 22 0 24Q-20 22-38 10Z',
      paints.navy,
      stroked('M-30 9Q-16 17 0 18Q16 17 30 9', inks.white, 2),
    ),
    knot: [
      outlined('M-13 0Q0 3 13 0L0 21Z', inks.white),
      outlined(
        'M0 21Q-13 28-12 42Q-1 37 0 21Q1 37 12 42Q13 28 0 21Z',
        paints.red,
      ),
      outlined(circle(0, 22, 4), paints.red),
    ],
  },
  fluffy: {
    wrap: puffs(
      inks.white,
      8.5,
      [-26, 0],
      [-16, 5],
      [-5, 7],
      [5, 7],
      [16, 5],
      [26, 0],
    ),
    knot: [
      stroked('M-4 16Q-9 24-9 32M4 16Q9 26 9 38', inks.line, 2.4),
      ...puffs(paints.pink, 4.5, [-9, 34], [9, 40]),
    ],
  },
  garland: {
    wrap: [
      stroked('M-25-1Q0 16 25-1', inks.stem, 5),
      leaf(-24, 2, 150, 0.55),
      leaf(24, 2, 30, 0.55),
      posy(-23, 2, 9, paints.violet),
      posy(23, 2, 9, paints.sky),
      posy(-9, 8, 9.5, inks.white),
      posy(9, 8, 9.5, paints.butter),
    ],
    knot: [
      leaf(0, 20, 60, 0.6),
      leaf(0, 20, 120, 0.6),
      posy(0, 17, 12, paints.pink),
    ],
  },
  starry: {
    wrap: cloth(BAND, paints.navy, stars([-20, 2], [-5, 5], [10, 5], [23, 1])),
    knot: [
      ...cloth(
        'M4 8L20 6C19 24 36 30 38 50L28 47L23 57C21 38 2 32 4 8Z',
        paints.navy,
        stars([15, 25], [26, 39]),
      ),
      outlined('M14-1A9 9 0 1 0 21 12A8 8 0 0 1 14-1Z', paints.yellow, 2),
    ],
  },
};

import { inks } from '../../constants/tokens';
import { both, whole } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, dots, ellipse } from '../../drawing/paths';
import { line, specks } from '../../drawing/pen';
import { pointsAround } from '../../drawing/shapes';
import { fine, small } from './features';

/** What a friend brings, each about 20 across and centred on (0, 0). */
export const gifts = {
  ball: () => [
    small(circle(0, 0, 8), paints.red),
    line('M-5-3Q1-2 3 5', inks.white),
  ],
  mandarin: () => [
    small(`${ellipse(0, 0, 9.5, 8)}M4 2h.1M1 4h.1`, '#FFA02E'),
    small('M0-7Q3-13 9-10Q6-5 0-7Z', paints.green),
  ],
  plumBlossom: () => [
    small(dots(3.8, pointsAround(0, 0, 5, 5.4)), paints.pink),
    small(circle(0, 0, 2.8), paints.yellow),
  ],
  yarn: () => [
    fine('M5 6Q11 10 17 7', paints.rose),
    small(
      `${circle(0, 0, 8.5)}M-7-4L4 7M-3-8L8 3M1-4L4-7M-4-1L-7 3M-1 2L-4 7`,
      paints.pink,
    ),
  ],
  honey: () => [
    small(whole('M0-6L6-6C12 0 10 9 5 9L0 9'), inks.warmth),
    small(`M-7-10H7V-5H-7Z${ellipse(0, 2, 4, 2.8)}`, inks.cream),
  ],
  clover: () => [
    line('M0 0Q0 12 6 19', inks.stem),
    small(
      both('M0 0C-1-13 9-13 7-7C13-9 13 1 0 0C13-1 13 9 7 7C9 13-1 13 0 0Z'),
      paints.green,
    ),
  ],
  shell: () =>
    small(
      whole('M0-9Q3-10 4-7Q9-8 9-3Q13 0 4 6L5 9L0 9') +
        both('M4-7L1 4M9-3L3 4'),
      paints.pink,
    ),
  gem: () => [
    small(whole('M0-7L6-7L10-2L0 9'), paints.aqua),
    line('M-7-2H7M-2-5L-3-2L0 5L3-2L2-5', inks.white, 1.1),
  ],
  melon: () => [
    small('M0-12L12 7Q0 14-12 7Z', paints.pine),
    small('M0-12L10 3.5Q0 9-10 3.5ZM0-4v1M-3 1v1M3 1v1', paints.coral),
  ],
  sweetPotato: () =>
    small(
      'M-14 4Q-9-8 3-7Q10-7 14-4Q9 7-3 7Q-9 7-14 4ZM-5-1l1 2M2-4l1 2M3 2l1 1',
      '#C06A9C',
    ),
  fish: () =>
    small(
      'M0-11C7-6 6 2 1.5 6L5 12L0 10L-5 12L-1.5 6C-6 2-7-6 0-11ZM0-6h.1',
      '#DCEBF2',
    ),
  acorn: () => [
    small(whole('M0-3L7-3Q8 7 0 10'), '#D98A45'),
    small(`${whole('M0-8Q9-8 9-1L0-1')}M0-8v-2`, paints.sand),
  ],
  persimmon: () => [
    small(whole('M0-7C12-9 12 8 0 8'), '#F5853A'),
    small(whole('M0-10L2-8L7-7L3-5L3-2L0-4'), paints.green),
  ],
  maple: () =>
    small(`${whole('M0-13L3-5L10-9L7-1L13 1L5 4L6 8L0 5')}M0 0V12`, paints.red),
  riceEar: () => [
    fine('M14-6Q-4-12-6 10'),
    small(
      [
        [2, -10, 20],
        [-5, -6, -10],
        [1, -2, -70],
        [-9, 1, -35],
        [-1, 5, 70],
        [-10, 8, -50],
        [-5, 13, 90],
      ]
        .map(([x, y, degrees]) => ellipse(x, y, 3.8, 2.4, degrees))
        .join(''),
      paints.yellow,
    ),
  ],
  mittens: () => [
    small(both('M2 5C-2-12 12-12 10-2C16-5 15 3 10 5Z'), paints.red),
    small(both('M1.5 5L10.5 5L10.5 9L1.5 9Z'), inks.white),
  ],
  berries: () => [
    small(
      `M9-9L-4-2M9-9L4 0${dots(3.9, [
        [-5, -1],
        [3, 1],
        [-2, 6],
      ])}`,
      paints.red,
    ),
    specks(inks.white, 0.9, [-6, -2], [3, 0], [-3, 5]),
  ],
};

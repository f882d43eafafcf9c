import { inks } from '../../constants/tokens';
import { both, bunch, copies, fan, ring } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { corolla } from '../../drawing/plants';
import { filled, stroked } from '../../drawing/shapes';
import {
  DISC,
  LEAF,
  branches,
  darkLeaves,
  discs,
  florets,
  heart,
  leaves,
  petals,
  stems,
} from './parts';

const HYDRANGEA_FLORETS = [
  [0, 0, 45],
  [0, -10.5],
  [-10, -3.5, 18],
  [10, -3.5, -18],
  [-6.2, 8.5, 36],
  [6.2, 8.5, -36],
];
const LAVENDER_WHORL =
  'M0 3C-6 3-8-1-7-4C-3-4 0-1 0 3C0-1 3-4 7-4C8-1 6 3 0 3Z';

export const summer = {
  hydrangea: {
    color: '#8FB4F2',
    bloom: color => [
      petals(corolla(10, 14.5, 'Q0-20', 14.5), color),
      filled(
        copies(corolla(4, 1.4, 'Q-4-3.4 0-5.4Q4-3.4'), ...HYDRANGEA_FLORETS),
        '#E0E9FF',
      ),
      filled(discs(1, ...HYDRANGEA_FLORETS), '#7A6FD0'),
    ],
    plant: bloom => [
      stems('M0 0L0-20', 2.6),
      leaves(copies(LEAF.toothed, [-1, -13, -100, 1.3], [1, -13, 100, 1.3])),
      ...bunch(bloom, [0, -36, 0, 1.15, 1.3]),
    ],
  },
  iris: {
    color: '#8563CE',
    bloom: color => [
      petals(
        'M0-2C-7-7-4-13 0-17C4-13 7-7 0-2Z' +
          both('M-2-2Q-11-4-10-13Q-4-10-2-2Z'),
        paints.violet,
      ),
      petals(
        both('M0-2C-10-8-20 0-16 10C-9 9-5 4 0-2Z') +
          'M0-2C13 8 7 15 0 17C-7 15-13 8 0-2Z',
        color,
      ),
      stroked('M0 2L0 8' + both('M-5-1L-10 1'), paints.yellow, 2),
    ],
    plant: (bloom, color) => [
      stems('M-2 0L-5-36M4 0L18-34'),
      petals(copies(LEAF.slim, [17, -31, 16, 0.8, 1.1]), color),
      leaves(
        copies(
          LEAF.slim,
          [-5, 0, -26, 1.7, 0.9],
          [1, 0, 10, 1.5, 0.9],
          [7, 0, 36, 1.5, 0.9],
        ),
      ),
      ...bunch(bloom, [-6, -40, 0, 1]),
    ],
  },
  lily: {
    color: '#FFFDF5',
    bloom: color => [
      petals(corolla(6, 7.5, 'C-7-12-2-14 1-17.3C2-14 7-11', 6), color),
      filled(corolla(6, 2.2, 'L0-13', 2.2), '#F3E27C'),
      stroked(ring(6, 'M0 0L0-6'), '#8DB35C', 0.8),
      stroked(ring(6, 'M-.8-6.5L.8-6.9'), '#D9662E', 1.8),
    ],
    plant: (bloom, color) => [
      stems('M0 0Q4-24-4-36M2-20Q12-50 20-44'),
      leaves(
        copies(LEAF.slim, [0, -3, -62, 1], [1, -7, 58, 1], [1, -12, -60, 0.7]),
      ),
      petals(
        copies(
          'M-1.5 0Q-2-13-8-18Q-4-20-2.5-17L0-22 2.5-17Q4-20 8-18Q2-13 1.5 0Z',
          [19, -45, 178],
        ),
        color,
      ),
      ...bunch(bloom, [-9, -37, -14, 1.14]),
    ],
  },
  morningGlory: {
    color: '#5F8FE8',
    bloom: color => [
      petals(corolla(5, 15.8, 'C-5-17.5 5-17.5', 15.8), color),
      filled(corolla(5, 5.5, 'Q-1-7 0-15Q1-7', 5.5), inks.white),
      filled(heart(2.4), '#F6E38A'),
    ],
    plant: bloom => [
      stroked('M4 0L4-56', inks.wood, 2.4),
      stems(
        'M-1 0C14-8-6-14 5-22C14-28-2-38 6-45C12-52 24-54 22-47Q19-43 17-47M-5-12L3-13M5-33L12-36',
        1.5,
      ),
      leaves(
        copies(
          'M0 0C-5 4-12 0-12-7L-5-8Q-5-15 0-19Q5-15 5-8L12-7C12 0 5 4 0 0L0-11Z',
          [-3, -12, -96, 0.9],
          [11, -36, 70, 0.7],
        ),
      ),
      ...bunch(bloom, [-11, -39, -14, 0.92, 1], [17, -16, 24, 0.62, 0.7]),
    ],
  },
  lotus: {
    color: '#FBAEC6',
    bloom: color => [
      petals(both('M0 10C-11 6-14-4-12-12C-4-9 0-2 0 10Z'), '#F288AC'),
      petals(both('M0 13C-10 15-16 7-17-1C-9-1-3 4 0 13Z'), color),
      petals('M0 13C-11 6-8-8 0-15C8-8 11 6 0 13Z', '#FFD6E2'),
    ],
    plant: bloom => [
      filled(copies(DISC, [0, -3, 0, 4.5, 25]), paints.sky),
      stems('M0-3Q2-18 0-30M-10-3L-16-16M10-3L17-12'),
      leaves(
        copies(
          corolla(7, 12, 'Q0-15', 12) + ring(5, 'M0 0L0-6'),
          [-16, -17, -10, 0.5, 1],
          [17, -12, 10, 0.42, 0.85],
        ),
      ),
      ...bunch(bloom, [0, -39, 0, 1.15, 1.25]),
    ],
  },
  lavender: {
    color: '#A98CE6',
    bloom: color => [
      stems('M0 16.5L0-10', 1.6),
      florets(
        copies(LAVENDER_WHORL, [0, -9, 0, 0.8], [0, 2, 0, 1.1]),
        '#CDBBF5',
      ),
      florets(
        copies(LAVENDER_WHORL, [0, -3.5], [0, 8.5]) +
          copies(DISC, [0, -13.5, 0, 3.6, 2.2]),
        color,
      ),
    ],
    plant: ([, ...spike]) => [
      stems('M0 0L0-48M-1 0Q-9-12-19-39M1 0Q9-12 19-39', 1.6),
      leaves(
        copies(LEAF.slim, [-3, -1, -62, 0.9, 0.7], [3, -1, 62, 0.9, 0.7]),
        '#A9CFB0',
      ),
      ...bunch(
        spike,
        [0, -39, 0, 1.05, 0.85],
        [-17, -33, -20, 0.95, 0.8],
        [17, -33, 20, 0.95, 0.8],
      ),
    ],
  },
  sunflower: {
    color: '#FFC933',
    bloom: color => [
      petals(corolla(14, 12, 'Q-2.6-15 0-17.2Q2.6-15'), color),
      petals(heart(8.4), '#94602F'),
      stroked(fan('M-5-2L5-2M-5 2L5 2', 45, 135), '#D9A45E', 1),
    ],
    plant: bloom => [
      stems('M0 0L0-24M-6-9L0-6 6-9', 3),
      leaves(copies(LEAF.heart, [-3, -9, -84, 1, 0.8], [3, -9, 84, 1, 0.8])),
      ...bunch(bloom, [0, -36.5, 0, 1.18]),
    ],
  },
  hibiscus: {
    color: '#F45B52',
    bloom: color => [
      petals(
        corolla(5, 10, 'C-9-12-7-17-3-16Q0-18.5 3-16C7-17 9-12', 8),
        color,
      ),
      filled(corolla(5, 3.4, 'L0-8.5', 3.4), '#A82B45'),
      stroked('M0 0Q3-6 10-10', inks.cream, 2),
      filled(discs(1.7, [8, -12], [12, -8.5], [12, -12.5]), '#FFDD4D'),
    ],
    plant: (bloom, color) => [
      branches('M0 0Q0-10 8-22M0-8Q-12-16-17-36', 2.4),
      petals(
        copies('M0 0L-4.5-14Q0-22 4.5-14ZM-3-9L3-16', [-16, -34, -14, 1.1]),
        color,
      ),
      darkLeaves(
        copies(LEAF.toothed, [-4, -9, -88, 1.1], [2, -4, 84, 0.9, 0.7]) +
          copies(LEAF.slim, [-15, -32, -52, 0.45], [-15, -32, 22, 0.45]),
      ),
      ...bunch(bloom, [9, -30, 0, 1.12]),
    ],
  },
  egretOrchid: {
    color: inks.white,
    bloom: color => [
      florets(
        both(
          'M0 0Q-4-11-15-13L-12-9.5-17-9-13-6-17-4-12.5-2.5-16 1-11 1-13 5-8.5 3.5-9 8-5.5 5 0 6ZM0 6Q-7 9-6 16Q0 14 0 6Z',
        ),
        color,
      ),
      florets('M0 8C-6 4-1-4-1.8-13Q0-19 1.8-13C1-4 6 4 0 8Z', color),
      filled(discs(1.8, [0, 7]), '#D9C23F'),
    ],
    plant: bloom => [
      stems('M0 0Q0-20-8-34M0-8Q10-10 15-18', 1.6),
      leaves(copies(LEAF.blade, [-1, 0, -34, 1.1, -1], [2, 0, 62, 0.8, 1])),
      ...bunch(bloom, [-10, -40, -14, 1], [15, -23, 18, 0.72]),
    ],
  },
};

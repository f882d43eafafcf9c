import { inks } from '../../constants/tokens';
import { both, bunch, copies, ring } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { corolla } from '../../drawing/plants';
import { filled, stroked } from '../../drawing/shapes';
import {
  LEAF,
  branches,
  discs,
  florets,
  heart,
  leaves,
  petals,
  stems,
} from './parts';

const DROP = 'M0 0C-5 3-4 8 0 8C4 8 5 3 0 0Z';
const RAPE_FLORETS = [
  [-9, -2.5, 40],
  [9, -2.5, -40],
  [0, 9, 0],
];

export const spring = {
  peach: {
    color: '#FB9BBB',
    bloom: color => [
      petals(corolla(5, 8, 'Q-9-12 0-17.3Q9-12', 4), color),
      filled(corolla(5, 2.6, 'L0-9.5', 2.6), '#D9457A'),
      filled(heart(2.2), paints.butter),
    ],
    plant: (bloom, color) => [
      branches('M0 0Q-1-24 1-48', 2.4),
      leaves(
        copies(
          LEAF.slim,
          [1, -46, -42, 0.65],
          [1, -46, 40, 0.7],
          [0, -4, 58, 0.8],
          [0, -2, -64, 0.7],
        ),
      ),
      petals(
        copies('M0 0C-6-2-4-8 0-10C4-8 6-2 0 0Z', [2, -14, 70, 0.9]),
        color,
      ),
      ...bunch(
        bloom,
        [-12, -39, -20, 0.66],
        [13, -33, 14, 0.76],
        [-10, -19, 12, 0.58],
      ),
    ],
  },
  rapeBlossom: {
    color: '#FFE04D',
    bloom: color => [
      stems('M0 8L0-14M-5-13L0-5 5-13M-9-2L0 4 9-2', 1.4),
      florets(discs(2.3, [0, -14.5], [-5.2, -13], [5.2, -13]), '#D5E86A'),
      florets(
        copies(corolla(4, 3.6, 'C-7-10.4 7-10.4', 3), ...RAPE_FLORETS),
        color,
      ),
      filled(discs(1.5, ...RAPE_FLORETS), '#8DB83E'),
    ],
    plant: bloom => [
      stems('M0 0Q-1-18-10-32M0-6Q10-12 15-22', 2.4),
      leaves(copies(LEAF.oval, [-1, -7, -58, 1.1, 0.8], [1, -2, 74, 0.9, 0.7])),
      ...bunch(bloom, [-11, -39, -6, 1], [16, -25, 16, 0.72]),
    ],
  },
  violet: {
    color: '#9474DC',
    bloom: color => [
      petals(
        both('M0 0L0-7C-1-22-21-15-7-3L0 0-7-3C-21-4-19 12-5 6Z') +
          'M0 0L5 6C11 20-11 20-5 6Z',
        color,
      ),
      filled(
        'M0-2.5Q5-2.5 9 2L2.5 2.5Q3.5 7 0 11Q-3.5 7-2.5 2.5L-9 2Q-5-2.5 0-2.5Z',
        '#F1EAFF',
      ),
      filled(heart(1.7), paints.orange),
    ],
    plant: bloom => [
      stems(
        'M0 0C0-16 8-50-2-49Q-7-49-10-40M0 0C6-14 4-42 13-39Q16-37 16-30M-6-5L0 0 7-5',
        1.6,
      ),
      leaves(copies(LEAF.heart, [-4, -4, -62, 1.1, 0.7], [5, -4, 76, 1, 0.6])),
      ...bunch(bloom, [-14, -33, 14, 0.82], [17, -25, -10, 0.64]),
    ],
  },
  cherry: {
    color: '#FFD9E2',
    bloom: color => [
      petals(corolla(5, 8, 'Q-8-13-3-17L0-13.8 3-17Q8-13', 5), color),
      stroked(ring(5, 'M0 0L0-6'), paints.rose, 0.9),
      filled(ring(5, discs(1.3, [0, -7])) + heart(2.6), paints.rose),
    ],
    plant: (bloom, color) => [
      stroked(
        'M-7-49Q-14-48-16-36M8-52Q15-50 16-40M-2-32Q7-31 9-18',
        '#8DB35C',
        1.3,
      ),
      branches('M-2 0C-6-16 0-26-3-40Q-4-51 20-55M-3-42Q-8-52-18-54'),
      florets(
        copies('M0 0Q-6-5-2-10L0-8 2-10Q6-5 0 0Z', [-14, -7, -60, 0.85]),
        color,
      ),
      ...bunch(
        bloom,
        [-16, -33, -14, 0.74],
        [16, -37, 12, 0.72],
        [10, -13, 30, 0.66],
      ),
    ],
  },
  tulip: {
    color: '#EF6258',
    bloom: color => [
      petals('M-8-6Q-5-13 0-16Q5-13 8-6L0 6Z', '#CF4646'),
      petals(
        'M0 16C-16 16-16-3-12-14Q-3-10 0-3Q3-10 12-14C16-3 16 16 0 16Z',
        color,
      ),
      stroked('M0-3Q4 6 1 15.5', inks.line, 1.25),
      stroked('M-9-4Q-11 3-8 8', '#FFC4B8', 1.8),
    ],
    plant: bloom => [
      stems('M0 0L0-28', 2.8),
      leaves(both('M-1 0C-14-2-18-14-19-28C-8-23-2-13-1 0Z')),
      ...bunch(bloom, [0, -41, 0, 0.92]),
    ],
  },
  dandelion: {
    color: '#FFD43F',
    bloom: color => [
      petals(corolla(16, 14, 'C-2-17.8 2-17.8', 13), color),
      stroked(
        ring(12, 'M0-7.5L0-10.5') + ring(6, 'M0-2L0-4.4', 15),
        '#E8952C',
        1.2,
      ),
    ],
    plant: bloom => [
      stems('M-1 0Q-3-14-11-26M1 0Q10-18 14-38'),
      leaves(
        copies(
          'M0 0L-4-7-2-10-5.5-12-2.5-17-6-19Q-4-25 0-27Q4-25 6-19L2.5-17 5.5-12 2-10 4-7Z',
          [-1, -2, -76],
          [1, -2, 70],
        ),
      ),
      florets(
        copies(corolla(12, 10.5, 'Q0-13.5', 10.5), [15, -44]),
        inks.white,
      ),
      stroked(
        copies(ring(8, 'M0 0L0-6M-1.5-8L0-6 1.5-8'), [15, -44]),
        '#BBAE98',
        0.8,
      ),
      ...bunch(bloom, [-12, -28, -12, 0.76, 0.9]),
    ],
  },
  wisteria: {
    color: '#BBA0EE',
    bloom: color => [
      florets(
        copies(DROP, [0, 11, 0, 0.7], [-2.2, 5, 14, 0.85], [2.2, 5, -14, 0.85]),
        '#9273D8',
      ),
      florets(
        copies(DROP, [0, -1], [-4, -3, 28], [4, -3, -28]) +
          'M0-10L-5-3 0-1 5-3Z',
        color,
      ),
      florets(
        copies(
          DROP,
          [-2.4, -11, 12, 1.1],
          [2.4, -11, -12, 1.1],
          [-3, -15, 62, 1.15],
          [3, -15, -62, 1.15],
          [0, -17, 0, 0.9],
        ),
        '#E2D6FA',
      ),
    ],
    plant: bloom => [
      stems('M-8-50L-8-20M16-49L16-12', 1.4),
      branches('M-2 0C-3-10-20-8-24-28C-28-52-6-53 24-49'),
      leaves(
        copies(
          LEAF.slim,
          [-22, -44, -20, 0.6],
          [-12, -50, 66, 0.6],
          [4, -51, 70, 0.6],
          [-3, -3, 60, 0.7],
          [-11, -10, -96, 0.65],
        ),
      ),
      ...bunch(bloom, [-8, -31, 0, 1, 0.86], [16, -25, 0, 1.28, 1]),
    ],
  },
  lilyOfTheValley: {
    color: inks.white,
    bloom: color => [
      stems('M0-10Q0-17 9-16'),
      petals(
        'M0-11C-12-11-13 0-11 6Q-12 9-15 10Q-9 15-5 10Q0 18 5 10Q9 15 15 10Q12 9 11 6C13 0 12-11 0-11Z',
        color,
      ),
      stroked(both('M-5 6Q-6 0-4-4'), '#CFE2D2', 1.2),
    ],
    plant: ([, ...bell]) => [
      leaves(copies(LEAF.oval, [-2, 0, -28, 2.3, 1.5], [0, -1, 70, 1.25, 0.8])),
      stems(
        'M-1 0C-12-30-10-60 12-55Q18-54 20-49M-6-22Q2-33 6-27M-7-36Q-1-52 3-46',
        1.7,
      ),
      ...bunch(
        bell,
        [21, -44, -14, 0.46],
        [4, -40, -10, 0.54],
        [8, -21, -12, 0.6],
      ),
    ],
  },
  carnation: {
    color: '#F0616F',
    bloom: color => [
      petals(
        'M0 8L-14 0-17-6-13-7-14-12-9-11-8-16-4-14 0-17 4-14 8-16 9-11 14-12 13-7 17-6 14 0Z',
        color,
      ),
      petals(
        'M0 10Q-10 9-16 3L-12 1-13-3-8-3-7-8-3-6 0-9 3-6 7-8 8-3 13-3 12 1 16 3Q10 9 0 10ZM-2 7L-5 1M2 7L5 1',
        '#F98E98',
      ),
      leaves('M-5 6L-2 8 0 5 2 8 5 6Q5 17 0 17Q-5 17-5 6Z', '#93CFA8'),
    ],
    plant: (bloom, color) => [
      stems('M0 0Q0-14-4-26M0-10Q12-14 18-25'),
      petals('M16-28L17-35 20-33 23-35 24-32 27-31 22-25Z', color),
      leaves(
        copies(LEAF.blade, [-1, -8, -48, 0.9, -0.9], [1, -2, 56, 0.9, 0.9]) +
          'M15-29L23-25Q20-19 17-21Q13-22 15-29Z',
        '#93CFA8',
      ),
      ...bunch(bloom, [-6, -39, -8, 1]),
    ],
  },
};

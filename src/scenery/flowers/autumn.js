import { inks } from '../../constants/tokens';
import { both, bunch, copies, fan, ring } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { corolla } from '../../drawing/plants';
import { filled, outlined, stroked } from '../../drawing/shapes';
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

const STRAW = '#B99A56';
const OSMANTHUS_FLORETS = [
  [0, -9.5, 45],
  [-9.5, 0],
  [9.5, 0],
  [0, 9.5, 45],
];

export const autumn = {
  spiderLily: {
    color: '#F0524A',
    bloom: color => {
      const curls = both(
        'M0 5C-6 1-15 1-13 7Q-11 9-9 7M0 5C-4-3-12-7-12-2M0 5C0-4-3-11-6-8',
      );
      return [
        stems('M0 5L0 16.5', 2.4),
        stroked(
          both('M0 4C-12 4-17 0-16.5-8M0 4C-9 1-12-6-11-14M0 4Q-3-4-4-16.5'),
          color,
          1.1,
        ),
        stroked(curls, '#8E302C', 3.8),
        stroked(curls, color, 2.3),
      ];
    },
    plant: (bloom, color) => [
      stems('M0 0L0-26M5 0L13-8', 2.4),
      florets(
        copies(LEAF.slim, [13, -8, 34, 0.55, 0.7], [13, -8, 78, 0.55, 0.7]),
        color,
      ),
      ...bunch(
        [
          ...bloom,
          filled(
            both(discs(1, [-16.5, -8], [-11, -14], [-4, -16.5])),
            paints.yellow,
          ),
        ],
        [0, -35, 0, 1.25, 1.45],
      ),
    ],
  },
  bellflower: {
    color: '#8A80E4',
    bloom: color => [
      petals(corolla(5, 10.5, 'Q-5-14 0-17.3Q5-14', 10.5), color),
      stroked(ring(5, 'M0-4L0-12'), '#5F54BC', 1),
      filled(corolla(5, 1.8, 'Q0-7', 1.8), inks.white),
    ],
    plant: bloom => [
      stems('M0 0Q0-20-7-34M0-12Q14-20 18-34', 1.8),
      leaves(copies(LEAF.oval, [0, -8, -64, 0.9, 0.7], [0, -4, 68, 0.9, 0.7])),
      petals(
        copies(
          'M0 0C-11-3-9-12 0-15C9-12 11-3 0 0ZM0 0Q-5-8 0-15Q5-8 0 0Z',
          [17, -31, 14],
        ),
        '#B9B2F2',
      ),
      ...bunch(bloom, [-9, -38, -10, 1.04]),
    ],
  },
  silverGrass: {
    color: '#F5E4BA',
    bloom: color => [
      stroked('M-12 6L-13 16.5', STRAW, 1.6),
      outlined(
        'M-12 8C-17-6-11-15-2-17Q-8-13-9-7C-6-14 2-17 10-14Q0-12-4-6C2-11 12-10 17-3Q7-7-1-2C6-4 13 0 15 7Q7 0 0 2Q7 5 7 13Q1 1-12 8Z',
        color,
        0.9,
        '#8A6C38',
      ),
      stroked(
        'M-12 7Q-13-3-10-10M-12 7Q-8-6-1-11M-12 7Q-4-5 6-7M-12 7Q-4 0 5-1',
        STRAW,
        0.7,
      ),
    ],
    plant: ([, ...plume]) => [
      stroked('M-2 0Q-16-14-17-32M1 0Q0-8 2-16', STRAW, 1.6),
      leaves(
        'M-3 0Q-12-26-28-16Q-14-16-3 0ZM2 0Q12-15 28-3Q14-7 2 0Z',
        '#B5C56E',
      ),
      ...bunch(plume, [-6, -40, -6, 0.98], [12, -20, 8, 0.8]),
    ],
  },
  cosmos: {
    color: '#F9A1C6',
    bloom: color => [
      petals(corolla(8, 10, 'L-4.6-15-2.2-15.2 0-17 2.2-15.2 4.6-15'), color),
      filled(heart(6.4), '#E0609A'),
      petals(heart(3.8), paints.yellow),
    ],
    plant: bloom => [
      stems(
        'M0 0Q1-22-8-38M0-4Q12-12 16-26' +
          copies(LEAF.feathery, [0, -7, -60, 1.05], [3, -5, 76, 0.85, 0.7]),
        1.5,
      ),
      ...bunch(bloom, [-11, -40, -10, 0.96], [17, -27, 20, 0.62, 0.68]),
    ],
  },
  osmanthus: {
    color: '#FFA63F',
    bloom: color => [
      darkLeaves(fan(LEAF.oval, -45, 135)),
      florets(heart(9), '#E9822A'),
      florets(
        copies(corolla(4, 3.4, 'C-6-9.4 6-9.4', 3.4), ...OSMANTHUS_FLORETS),
        color,
      ),
      filled(discs(1.4, ...OSMANTHUS_FLORETS), paints.butter),
    ],
    plant: ([, ...cluster]) => [
      branches('M0 0L0-40', 2.4),
      darkLeaves(
        both(
          copies(
            LEAF.oval,
            [2, -42, 50, 1.1, 0.9],
            [4, -29, 76, 1.2, 0.9],
            [0, -3, 76, 1.1, 0.8],
          ),
        ),
      ),
      ...bunch(
        cluster,
        [0, -39, 0, 0.68],
        [-11, -20, 30, 0.6],
        [11, -19, -20, 0.6],
      ),
    ],
  },
  gentian: {
    color: '#5C7BE4',
    bloom: color => [
      petals('M-7-8C-11 3-7 14 0 16C7 14 11 3 7-8Z', color),
      petals(
        'M0-1L-5-6Q-11-5-14-9L-7-11-8-16-2-13.5 0-14 2-13.5 8-16 7-11 14-9Q11-5 5-6Z',
        '#93ABF7',
      ),
      filled(
        copies(
          DISC,
          [0, -9, 0, 2, 3.6],
          [-4, 4, -6, 5, 0.8],
          [4, 4, 6, 5, 0.8],
        ),
        '#33489F',
      ),
      leaves('M0 17Q-6 16-7 11L-2.5 13 0 11 2.5 13 7 11Q6 16 0 17Z'),
    ],
    plant: bloom => [
      stems('M0 0L0-30M-6-22L0-17 6-22', 2.2),
      leaves(
        both(
          copies(LEAF.slim, [0, -15, -90, 1.1, 1.1], [0, -3, -80, 0.9, 1.1]),
        ),
      ),
      ...bunch(
        bloom,
        [0, -42, 0, 0.9, 0.74],
        [-15, -32, -38, 0.8, 0.66],
        [15, -32, 38, 0.8, 0.66],
      ),
    ],
  },
  chrysanthemum: {
    color: '#FFD95A',
    bloom: color => [
      petals(corolla(16, 14.5, 'C-2.6-17.8 2.6-17.8'), '#F7BF3E'),
      petals(fan(corolla(12, 9.5, 'C-2.4-13 2.4-13'), 15), color),
      petals(corolla(7, 4.6, 'C-2.4-7.4 2.4-7.4', 2.4), paints.butter),
    ],
    plant: bloom => [
      stems('M0 0L0-24', 2.4),
      darkLeaves(copies(LEAF.lobed, [-1, -5, -66, 1.1], [1, -8, 70, 1.1])),
      ...bunch(bloom, [0, -38, 0, 1.05, 1.14]),
    ],
  },
  sasanqua: {
    color: '#FAB6CA',
    bloom: color => [
      petals(corolla(6, 10, 'C-9-15-4-18 0-16.3C4-18 9-15'), color),
      filled(ring(6, 'M0 0C-9-16 9-16 0 0Z'), '#FFF3F5'),
      stroked(ring(10, 'M0 0L0-5'), '#EDAE2E', 1.5),
    ],
    plant: (bloom, color) => [
      branches('M0 0Q0-16-8-32M0-10L15-24', 2.4),
      darkLeaves(
        copies(
          LEAF.toothed,
          [-1, -10, -72, 0.95, 0.75],
          [4, -42, 56, 0.9, 0.7],
        ),
      ),
      petals(
        copies(
          'M0 0C-8-5-4-11 0-8C4-11 8-5 0 0Z',
          [9, -2, 84, 1, 0.6],
          [-12, -2, -90, 0.9, 0.55],
        ),
        color,
      ),
      ...bunch(bloom, [-10, -38, 10, 0.98], [17, -22, -10, 0.66]),
    ],
  },
  rose: {
    color: '#E4506A',
    bloom: color => [
      petals(
        'M0 15Q-14 16-17 3L-13 0Q-17-9-9-12L9-12Q17-9 13 0L17 3Q14 16 0 15Z',
        '#C93A57',
      ),
      petals('M-9-12C-7-18 7-18 9-12L8 4-8 4Z', '#F58A9C'),
      petals(
        'M0 16C-11 15-12 4-12-7Q-4-6 0-1Q5-6 12-7C12 4 11 15 0 16Z',
        color,
      ),
      stroked(
        'M-9-12C-6-5 8-7 5-12Q1-15-2-11.5M0-1Q-5 5-5 14M0-1Q6 3 12-7',
        inks.line,
        1.1,
      ),
    ],
    plant: (bloom, color) => [
      stems('M0 0Q0-16 7-28M0-10Q-13-16-17-32M0-3L-2.5-5 0-5M3-19L1-22 4-21'),
      petals(
        copies(
          'M0 0C-9-3-5-11 0-15C5-11 9-3 0 0ZM-3.5-11L3-2',
          [-16, -30, -16],
        ),
        color,
      ),
      darkLeaves(
        copies(LEAF.toothed, [-4, -11, -104, 0.95, 0.8], [1, -7, 72, 1, 0.85]) +
          copies(LEAF.slim, [-16, -29, -72, 0.45], [-16, -29, 40, 0.45]),
      ),
      ...bunch(bloom, [10, -40, 14, 0.96]),
    ],
  },
};

import { inks } from '../../constants/tokens';
import { both, bunch, copies, fan, ring } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { corolla } from '../../drawing/plants';
import { filled, stroked } from '../../drawing/shapes';
import {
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

export const winter = {
  cyclamen: {
    color: '#F590BC',
    bloom: color => [
      petals(both('M-3 12C-10 8-19 2-16-12C-6-12-5-2-1 10Z'), color),
      petals('M-3 12C-2 2-13-8-2-17C11-14 7 0 3 12Z', '#FAB4D3'),
      petals('M-6 9Q0 6 6 9L5 14Q0 16-5 14Z', '#C4407E'),
    ],
    plant: bloom => [
      stroked('M0-2Q2-20 0-36M-1-2Q-4-34-14-27M1-2Q5-34 14-27', '#B5776B', 1.8),
      darkLeaves(
        copies(
          LEAF.heart,
          [-1, -10, -100, 1.15, 1.05],
          [1, -10, 100, 1.15, 1.05],
        ),
      ),
      stroked(both('M-6-13Q-12-16-18-7Q-10-1-5-5'), '#D5F0D8', 1.3),
      ...bunch(
        bloom,
        [0, -45, 0, 0.7],
        [-18, -32, -22, 0.56],
        [18, -32, 22, 0.56],
      ),
    ],
  },
  poinsettia: {
    color: '#E9504C',
    bloom: color => [
      petals(fan(corolla(6, 9, 'Q-5-13 0-17Q5-13'), 30), '#C43A42'),
      petals(corolla(6, 7, 'Q-5-11 0-17Q5-11'), color),
      petals(discs(2.3, [0, -2.6], [-2.3, 1.4], [2.3, 1.4]), paints.yellow),
    ],
    plant: bloom => [
      stems('M0 0L0-26', 2.6),
      darkLeaves(copies(fan(LEAF.oval, -138, -84, 84, 138), [0, -23, 0, 1.4])),
      ...bunch(bloom, [0, -30, 0, 1.2, 1.3]),
    ],
  },
  pansy: {
    color: '#9A7BDB',
    bloom: color => [
      petals(both('M0 0L0-12C-5-22-23-11-11 0Z'), color),
      petals(
        both('M0 0C-8-15-25-1-11 8Z') + 'M0 0L11 8C12 19-12 19-11 8Z',
        '#FFE27A',
      ),
      filled(
        both('M-1 0C-6-8-13 0-7 3Z') + 'M0 2C11 9 3 12 0 10C-3 12-11 9 0 2Z',
        '#5E3F94',
      ),
      filled(heart(1.8), paints.orange),
    ],
    plant: bloom => [
      stems('M0 0Q-1-14-6-26M0 0Q8-8 17-19'),
      leaves(
        copies(LEAF.lobed, [-1, -4, -68, 0.95, 0.8], [1, -3, 70, 0.8, 0.65]),
      ),
      ...bunch(bloom, [-9, -34, -8, 1.08], [18, -20, 16, 0.6]),
    ],
  },
  narcissus: {
    color: '#FFFDF2',
    bloom: color => [
      petals(corolla(6, 9, 'Q-7-14 0-17Q7-14'), color),
      petals(heart(6), paints.yellow),
      filled(heart(3), '#F29A3C'),
    ],
    plant: bloom => [
      stems('M-1 0Q-1-24-8-40M1 0Q4-22 14-32'),
      leaves(copies(LEAF.blade, [-3, 0, -18, 1.5, -1.4], [3, 0, 26, 1.2, 1.4])),
      ...bunch(bloom, [-10, -42, -10, 0.86], [15, -33, 14, 0.7]),
    ],
  },
  camellia: {
    color: '#E5504F',
    bloom: color => [
      petals(corolla(5, 13.5, 'C-7-18.5 7-18.5', 9), color),
      florets(
        'M-6.5-3L-4 6Q0 8 4 6L6.5-3ZM-2.2-2L-1.5 4M2.2-2L1.5 4',
        inks.cream,
      ),
      florets(
        discs(
          2,
          [-6.3, -3.6],
          [-2.2, -2.4],
          [2.2, -2.4],
          [6.3, -3.6],
          [-3.8, -6.2],
          [0, -6],
          [3.8, -6.2],
        ),
        paints.yellow,
      ),
    ],
    plant: (bloom, color) => [
      branches('M0 0Q2-14-3-30M1-12Q12-16 18-26'),
      darkLeaves(
        copies(
          LEAF.oval,
          [-1, -10, -68, 1.1],
          [2, -6, 74, 0.9],
          [6, -42, 52, 1],
        ),
      ),
      petals(discs(4.6, [20, -28]), color),
      ...bunch(bloom, [-6, -37, -12, 1.05]),
    ],
  },
  wintersweet: {
    color: '#FCE36B',
    bloom: color => [
      petals(both('M0 0L-10 2Q-12 12-6 16Q-1 13 0 8Z'), '#F0C53E'),
      petals(both('M0-12C-14-14-18 0-15 11C-7 9-1 0 0-12Z'), color),
      petals('M0-12C-10-7-8 6 0 11C8 6 10-7 0-12Z', '#FFF4B0'),
      petals('M-6-10C-7-18 7-18 6-10L3-11 0-8-3-11Z', inks.wood),
    ],
    plant: (bloom, color) => [
      branches('M0 0L-1-20Q-6-32-24-42M-1-20Q2-40 7-55M0-10Q10-26 24-36', 2.2),
      petals(discs(3.2, [24, -38], [-24, -44], [-4, -8], [11, -53]), color),
      ...bunch(
        bloom,
        [-16, -26, 12, 0.66],
        [-3, -44, 50, 0.56],
        [17, -19, -14, 0.64],
      ),
    ],
  },
  plum: {
    color: '#EE6C88',
    bloom: color => [
      petals(corolla(5, 8.5, 'C-13-20.5 13-20.5', 7), color),
      stroked(ring(10, 'M0-2L0-7', 18), inks.cream, 0.7),
      filled(ring(10, discs(1.3, [0, -8]), 18) + heart(2.6), '#FFE27A'),
    ],
    plant: (bloom, color) => [
      branches(
        'M1 0L-4-10 5-19-2-29-12-38M5-19L17-24 20-38 16-45 18-54M-4-10L-15-14-22-22',
        3.2,
      ),
      petals(discs(3, [-23, -23], [23, -42], [14, -53]), color),
      ...bunch(bloom, [-9, -40, -10, 0.82], [16, -22, 20, 0.68]),
    ],
  },
  adonis: {
    color: '#FFD23D',
    bloom: color => [
      petals(
        copies(corolla(11, 13.5, 'C-3-18 3-18'), [0, -3, 0, 0.72, 1]),
        '#FFE373',
      ),
      filled(copies(corolla(9, 6, 'Q0-10', 6), [0, -2, 0, 0.7, 1]), '#F0A030'),
      petals(
        'M0 14C-11 14-17 7-17-1Q-13-2-10 3Q-7-1-4 4Q0-1 4 4Q7-1 10 3Q13-2 17-1C17 7 11 14 0 14Z' +
          both('M-10 3L-7 9M-4 4L-3 10'),
        color,
      ),
    ],
    plant: bloom => [
      branches('M-3-1L-8-22M4-1L15-15', 4),
      leaves(
        copies(
          LEAF.lobed,
          [-7, -14, -86, 1, 0.7],
          [-5, -15, 56, 0.8, 0.7],
          [8, -6, 88, 0.9, 0.6],
        ),
      ),
      ...bunch(bloom, [-10, -33, -10, 1], [18, -21, 16, 0.62]),
    ],
  },
  crocus: {
    color: '#A98BE6',
    bloom: color => [
      petals('M0 12C-12 0-9-12 0-17C9-12 12 0 0 12Z', '#8767CC'),
      stroked('M0 4L0-9M-3-7L0 0 3-7', '#FFB238', 2.2),
      petals(both('M0 16C-13 13-17-1-14-12C-6-9 0-2 0 6Z'), color),
      stroked(both('M-3 11Q-9 5-10-3'), '#E9DFFB', 1.3),
    ],
    plant: bloom => [
      leaves(
        copies(
          LEAF.blade,
          [-9, 0, -28, 1.2, -0.9],
          [0, 0, 4, 1.2, 0.8],
          [11, 0, 44, 0.9, 0.8],
        ),
      ),
      petals('M-6 0L-10-20-5-20-3 0ZM5 0L12-15 16-14 8 0Z', '#F3EDFD'),
      ...bunch(bloom, [-9, -32, -6, 1, 0.9], [17, -23, 18, 0.68, 0.6]),
    ],
  },
};

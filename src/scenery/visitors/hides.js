import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { ellipse } from '../../drawing/paths';
import { solid } from '../../drawing/pen';

/** What a shy visitor peeks from behind. */
export const hides = {
  grass: () =>
    solid(
      'M-24 2Q-27-12-35-20Q-23-19-17-10Q-17-20-20-28Q-9-23-5-12Q-3-26 4-33Q9-24 9-13Q14-28 25-34Q25-22 22-12Q29-21 39-21Q31-12 29 2ZM-5-12L-4-5M9-13L8-5',
      paints.lime,
    ),
  bush: () =>
    solid(
      'M-23 2C-36 1-35-16-24-16C-25-28-11-31-5-25C0-35 16-34 19-26C31-30 38-19 33-13C42-9 39 2 30 2ZM-15-11q3 3 6 0M3-19q3 3 6 0M16-8q3 3 6 0',
      paints.green,
    ),
  stone: () =>
    solid(
      'M-24 2C-31-2-26-20-14-25Q2-31 15-26C27-21 33-2 27 2ZM12-19q6 3 8 9M-16-6h4',
      paints.stone,
    ),
  leaf: () =>
    solid(
      'M-27-3C-24-34 14-38 39-26C30 2-4 10-27-3ZM-34 1Q-4-17 27-22Q-4-17-34 1M-10-11L-4-23M-10-11L3-4M6-17L12-26M6-17L17-12',
      paints.green,
    ),
  stump: () => [
    solid(
      'M-21-24Q-20-6-28 1Q-18 3-13 0Q0 5 13 0Q20 3 29 1Q22-6 23-24ZM-11-14v7M3-12v9M14-15v6',
      inks.wood,
    ),
    solid(ellipse(1, -24, 22, 6) + ellipse(1, -24, 9, 2), inks.woodLight),
  ],
};

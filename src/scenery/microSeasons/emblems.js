import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle, dots, ellipse, polygon, polyline } from '../../drawing/paths';
import { eyes, line, puffs, solid, specks } from '../../drawing/pen';
import { blossom, leaf, leafPair } from '../../drawing/plants';
import {
  filled,
  outlined,
  placed,
  pointsAround,
  star,
} from '../../drawing/shapes';
import { raysPath } from '../motifs/skyThings';

const cloud = fill =>
  puffs(fill, 8, [-13, -5], [-4, -13], [6, -11], [0, -5], [13, -5]);

const ripples = () => line('M-22 20q5-5 11 0t11 0t11 0t11 0', paints.blue, 3);

const mound = () => solid('M-24 20C-20-22 20-22 24 20Z', paints.sand);

const DOOR = 'M-10 20V9a10 10 0 0 1 20 0V20Z';

const SKEIN =
  'M-22 8q6-7 10 1q4-8 10-1M-6-11q7-9 13 1q6-10 13-1M6 16q5-6 8 1q3-7 8-1';

/** Small pictures for the seasons that no motif fits, each inside `MOTIF_BOX`. */
export const emblems = {
  rain: (fill = inks.white) => [
    ...cloud(fill),
    line('M-11 9l-3 7M1 9l-5 13M12 9l-3 7', paints.blue, 3),
  ],
  thunder: () => [
    solid('M-2 0L-9 13H-1L-4 25L10 8H2L7 0Z', paints.yellow),
    ...cloud(paints.stone),
  ],
  snowCloud: () => [
    ...cloud(paints.stone),
    specks(paints.sky, 2.6, [-13, 11], [0, 11], [13, 11], [-6, 20], [7, 20]),
  ],
  mist: fill => [
    solid('M-23 17L-7-16Q-5-19-3-16L6 1L11-7L23 17Z', fill),
    outlined(
      'M-21-5H0a3.5 3.5 0 0 1 0 7H-21a3.5 3.5 0 0 1 0-7ZM-4 7H21a3.5 3.5 0 0 1 0 7H-4a3.5 3.5 0 0 1 0-7Z',
      inks.white,
      1.6,
    ),
  ],
  rainbow: (cloudFill = inks.white) => [
    ...[paints.coral, paints.yellow, paints.green, paints.sky].map(
      (color, band) =>
        line(`M${band * 4 - 21} 9a1 1 0 0 1 ${42 - band * 8} 0`, color, 4.2),
    ),
    ...puffs(cloudFill, 5, [-18, 11], [-11, 11], [11, 11], [18, 11]),
  ],
  frost: color => [
    line(raysPath(6, 0, 22), color, 3),
    outlined(polygon(pointsAround(0, 0, 12, 16, 8)), inks.white, 2.6, color),
    specks(color, 3, [0, 0], ...pointsAround(0, 0, 6, 22)),
  ],
  spring: () => [
    solid(ellipse(0, 14, 22, 8), paints.aqua),
    line('M0 13V-14M-3 12Q-5-12-15-4M3 12Q5-12 15-4', paints.blue, 3),
    specks(paints.sky, 2.6, [0, -21], [-20, 1], [20, 1]),
  ],
  fish: fill => [
    ripples(),
    placed({ y: -5, degrees: 25 }, [
      solid('M-21 0Q-6-19 12-3L21-9Q18 0 21 9L12 3Q-6 19-21 0Z', fill),
      line('M-8-5q3 5 0 10', inks.line, 1.6),
      eyes([-13, -1]),
    ]),
  ],
  geese: sun => [filled(circle(0, 0, 21), sun), line(SKEIN, inks.line, 2.6)],
  reeds: () => [
    solid(
      'M-17 18Q-21 2-17-9Q-10 4-10 18ZM-4 18Q-7-6 1-23Q6-4 4 18ZM10 18Q10-2 18-13Q21 4 17 18Z',
      paints.lime,
    ),
    ripples(),
  ],
  grain: (fill, degrees = 12) => [
    placed({ degrees }, [
      line(
        polyline([
          [0, 24],
          [0, -12],
        ]),
      ),
      outlined(
        [8, -1, -10]
          .map(y => ellipse(-5, y, 3.2, 6, -40) + ellipse(5, y, 3.2, 6, 40))
          .join('') + ellipse(0, -18, 3.2, 6),
        fill,
        1.8,
      ),
    ]),
  ],
  fruit: fill => [
    line('M-1-10L-3-19'),
    solid(circle(0, 6, 16), fill),
    line('M-10 4Q-9-2-4-4', inks.white),
    leaf(-1, -13, -18, 0.75),
  ],
  pods: () => [
    line('M0 24V-8M0 16L-12 4M0 12L12 2'),
    solid(
      ellipse(0, -14, 6, 9) +
        ellipse(-15, -1, 6, 9, -35) +
        ellipse(15, -3, 6, 9, 35),
      paints.lime,
    ),
  ],
  cotton: () => [
    ...puffs(inks.white, 10, [-9, -2], [0, -11], [9, -2]),
    solid(
      'M-16 8L-5 8L0 1L5 8L16 8Q10 16 2 16V24H-2V16Q-10 16-16 8Z',
      inks.wood,
    ),
  ],
  peony: () => [
    leafPair(0, 13, -18, 0.85),
    ...blossom({ radius: 21, fills: [paints.rose], lineWidth: 2 }),
    ...blossom({ radius: 13, fills: [paints.pink], lineWidth: 1.6 }),
  ],
  safflower: () => [
    line('M0 4V24', inks.stem),
    leafPair(0, 21, 25, 0.6),
    solid(polygon(pointsAround(0, -7, 24, 17, 12)), paints.orange),
    filled(star(0, -6, 10, 7), paints.red),
    solid('M-8 2H8Q7 13 0 13T-8 2Z', paints.green),
  ],
  maple: () => [
    solid(
      'M0-24L6-8L19-15L14-1L24 4L10 9L12 17L0 12L-12 17L-10 9L-24 4L-14-1L-19-15L-6-8Z',
      paints.red,
    ),
    line('M0 24V-9M-9-3L0 7L9-3', inks.line, 1.6),
  ],
  worm: () => [
    ...[
      [inks.line, 13],
      [paints.pink, 9],
    ].map(pen => line('M4 16C16-4-10 4-5-14', ...pen)),
    eyes([-7, -14], [-2.5, -13]),
    solid('M-22 22Q0 2 22 22Z', paints.brown),
  ],
  silkworm: () => [
    leaf(-23, 16, -18, 1.65),
    ...puffs(inks.white, 5.5, [13, 0], [6, 1], [-1, 1], [-7, -3], [-10, -10]),
    eyes([-12.5, -10], [-8, -11]),
  ],
  butterbur: () => [
    solid(circle(0, -4, 14), paints.butter),
    specks(paints.green, 2, [0, -5], ...pointsAround(0, -5, 6, 7.5)),
    solid('M0 20Q-24 20-22-6Q-6-2 0 10Q6-2 22-6Q24 20 0 20Z', paints.lime),
    solid('M-24 23Q-14 12 0 17Q14 12 24 23Z', inks.white),
  ],
  mantis: () => [
    solid(ellipse(0, 11, 5, 13), paints.green),
    solid(
      'M-4 9L-17-1Q-26 6-21 16L-16 7L-4 13ZM4 9L17-1Q26 6 21 16L16 7L4 13Z',
      paints.lime,
    ),
    line('M-3-17l-4-7M3-17l4-7', inks.line, 1.6),
    solid('M-12-15Q0-20 12-15Q10-2 0 1Q-10-2-12-15Z', paints.lime),
    eyes([-5, -10], [5, -10]),
  ],
  song: color => [
    solid(
      'M-22 22Q-20 6-24-2Q-14 4-12 14Q-10 0-3-4Q-6 8-3 16Q2 9 9 9Q4 15 4 22Z',
      paints.green,
    ),
    line('M9-5V-20L22-23V-8', color, 2.6),
    specks(color, 4, [6, -5], [19, -8]),
  ],
  openBurrow: () => [
    mound(),
    solid(DOOR, paints.brown),
    solid(circle(0, 12, 7), paints.lime),
    eyes([-2.6, 12], [2.6, 12]),
  ],
  shutBurrow: () => [mound(), solid(DOOR, paints.coral), eyes([5, 12])],
  bear: () => [
    solid(
      dots(7, [
        [-14, -13],
        [14, -13],
      ]),
      inks.wood,
    ),
    solid(ellipse(0, 3, 21, 18), inks.wood),
    filled(ellipse(0, 10, 8, 6), inks.cream),
    line('M-13 1q3 3 6 0M7 1q3 3 6 0M-1.5 8h3M0 8v4'),
  ],
  feather: fill => [
    solid('M-14 15Q-16-14 21-22Q20 10-14 15Z', fill),
    line('M-21 22L12-13M-7-2v9h10M1-10v8h9', inks.line, 1.8),
  ],
  egg: () => [
    solid('M0-21C16-21 22 14 0 14S-16-21 0-21Z', inks.white),
    solid('M-22 6Q0 14 22 6Q20 22 0 22T-22 6Z', paints.yellow),
  ],
};

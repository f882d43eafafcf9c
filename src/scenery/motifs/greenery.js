import { inks } from '../../constants/tokens';
import { copies, ring } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, dots, ellipse, polyline } from '../../drawing/paths';
import { line, puffs, solid, specks } from '../../drawing/pen';
import { blossom, corolla, leaf, leafPair } from '../../drawing/plants';
import { outlined, placed, pointsAround, star } from '../../drawing/shapes';

const stalk = top => line(`M0 21.5V${top}`, inks.stem, 3);
const mound = solid('M-16 22Q0 6 16 22Z', paints.brown);

const acornIn = (nut, cap) => [
  line('M0-16l3-7', inks.line, 3),
  solid('M-14-4C-16 14-6 18 0 23C6 18 16 14 14-4Z', nut),
  solid('M-18-2C-18-22 18-22 18-2Z', cap),
  line('M-8 4Q-8 10-5 13', inks.white),
];

const WREATH_SPOTS = pointsAround(0, 0, 6, 16);

const wreathFlowers = (fill, turn) =>
  outlined(
    ring(3, copies(corolla(5, 5, 'C-5-10 5-10'), WREATH_SPOTS[turn])),
    fill,
    1.4,
  );

export const greenery = {
  seedling: [
    line('M0 15Q-3 2 1-6', inks.stem, 3),
    leaf(0, -5, -35, 0.85),
    mound,
  ],
  twinLeaves: [stalk(-4), leafPair(0, -3, 30, 0.85), mound],
  pottedPlant: [
    stalk(-12),
    leafPair(0, -2, 15, 0.7),
    leafPair(0, -11, 50, 0.55),
    solid('M-13 6H13L9 23H-9Z', paints.coral),
  ],
  bud: [
    stalk(0),
    leafPair(0, 17, 25, 0.65),
    solid('M0 4C-18 0-12-16 0-23C12-16 18 0 0 4Z', paints.pink),
    line('M0 3Q-6-10 3-19'),
  ],
  clover: [
    line('M0 0Q4 16 16 22', inks.stem, 3),
    solid(ring(4, 'M0 0C-19-15-7-28 0-17C7-28 19-15 0 0Z'), paints.green),
  ],
  sakura: [
    solid(corolla(5, 13, 'Q-9-19-4-23L0-19L4-23Q9-19'), paints.pink),
    solid(circle(0, 0, 4), paints.rose),
  ],
  fivePetals: blossom({
    radius: 23,
    fills: [
      paints.coral,
      paints.orange,
      paints.green,
      paints.sky,
      paints.violet,
    ],
    heart: inks.white,
  }),
  sunflower: [
    stalk(0),
    leafPair(0, 18, 20, 0.55),
    outlined(
      copies(corolla(9, 10.5, 'C-4-19.5 4-19.5'), [0, -8]),
      paints.yellow,
      1.6,
    ),
    outlined(circle(0, -8, 5.6), paints.brown, 1.6),
  ],
  dandelion: [
    stalk(0),
    ...puffs(inks.white, 6, [0, -7], ...pointsAround(0, -7, 9, 10.5)),
    line(
      pointsAround(0, -7, 9, 11)
        .map(tip => polyline([[0, -7], tip]))
        .join(''),
      paints.stone,
      1.4,
    ),
    specks(paints.brown, 2.6, [0, -7]),
  ],
  wreath: [
    line(circle(0, 0, 16), inks.stem, 4),
    ...[paints.pink, inks.white].map(wreathFlowers),
    outlined(dots(2.4, WREATH_SPOTS), paints.yellow, 1.4),
  ],
  bambooShoot: [
    solid('M-5-12L-6-22L0-18L5-24L5-12Z', paints.green),
    solid('M0-17C10-8 16 8 15 21H-15C-16 8-10-8 0-17Z', inks.wood),
    line('M-14 8Q2 10 12 21M12 1Q4 4-2 11M-9-4Q-2-2 4 5'),
  ],
  mushroom: [
    solid('M-7 0L-9 18Q0 25 9 18L7 0Z', inks.cream),
    solid('M-22 3C-22-26 22-26 22 3Q0 8-22 3Z', paints.red),
    specks(inks.white, 3.4, [-11, -4], [1, -11], [11, -2]),
  ],
  acorn: acornIn(inks.wood, paints.brown),
  goldenAcorn: [
    ...acornIn(paints.yellow, paints.orange),
    solid(star(18, 14, 7, 4), inks.white),
  ],
  apple: [
    line('M0-10l-2-11'),
    leaf(0, -15, -20, 0.55),
    solid('M0-10C26-22 26 28 0 20C-26 28-26-22 0-10Z', paints.red),
    line('M-13 0Q-12-5-8-6', inks.white),
  ],
  pumpkin: [
    line('M0-10q0-7 5-9', inks.stem, 4),
    solid(ellipse(0, 5, 22, 16), paints.orange),
    line('M-4-10Q-16 5-5 20M4-10Q16 5 5 20'),
  ],
  tree: [
    placed({ scale: 0.6 }, [
      solid('M-5 0L-8 40H8L5 0Z', inks.wood),
      ...puffs(
        paints.green,
        17,
        [0, -22],
        [-20, -10],
        [20, -10],
        [-11, 2],
        [11, 2],
      ),
      specks(paints.red, 3.6, [-22, -6], [8, -24], [2, 4], [22, -6]),
    ]),
  ],
};

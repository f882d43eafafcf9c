import { inks } from '../../constants/tokens';
import { both, whole } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, dots, ellipse } from '../../drawing/paths';
import { line, solid, specks } from '../../drawing/pen';
import { filled, star } from '../../drawing/shapes';
import {
  CHARCOAL,
  DEEP_INK,
  at,
  bringing,
  face,
  fine,
  marked,
  small,
} from './features';
import { gifts } from './gifts';
import { hides } from './hides';

const WING = '#EAF6FC';
const BEETLE = '#96603F';
const GLOW = '#F1FA8C';

const honeybee = by => [
  at(
    by({ y: -40 }, { y: -34 }, { x: 2, y: -44, degrees: 10 }),
    solid(ellipse(20, -21, 7, 12, 40) + ellipse(7, -24, 8, 13, 5), WING),
    marked(
      'M-6-12C10-20 28-12 30 2L36 5L29 8C24 20 4 22-6 12ZM6 18v5M15 18l1 5',
      paints.yellow,
      [
        'M7-15L14-14Q21 2 13 18L6 18Q14 2 7-15ZM21-11L26-6Q29 4 24 14L19 16Q25 2 21-11Z',
        inks.line,
      ],
    ),
    solid(
      `M-18-13L-22-22M-9-14L-8-23${dots(2, [
        [-23, -24],
        [-8, -25],
      ])}${ellipse(-12, 0, 17, 15)}`,
      paints.yellow,
    ),
    face(by, { x: -13, gap: 7, mouth: 'smile' }),
  ),
  bringing(by, gifts.honey, { x: -8, y: -19 }),
];

const ladybird = by => [
  at(
    by({}, {}, { x: 3, y: -9, degrees: 6 }),
    line(
      'M-4-8L-6 0h-3M10-8V0H7M23-8L26 0h3M-25-30Q-27-38-32-39M-16-31Q-16-40-12-43',
    ),
    by(
      [],
      [],
      solid(ellipse(22, -47, 7, 15, 30) + ellipse(5, -50, 7, 14, -4), WING),
    ),
    solid('M-16-10C-20-54 36-54 35-12Q10-3-16-10Z', paints.red),
    specks(
      inks.line,
      3.8,
      [-3, -34],
      [10, -37],
      [22, -31],
      [9, -25],
      [28, -18],
      [17, -15],
      [3, -13],
    ),
    solid(ellipse(-19, -18, 16, 14), CHARCOAL),
    filled(
      'M-20-23C-30-31-36-16-30-10Q-20-2-9-9C-2-16-9-31-20-23Z',
      inks.cream,
    ),
    face(by, { x: -20, y: -18, gap: 6, mouth: 'smile' }),
  ),
  bringing(by, gifts.clover, { x: -33, y: -12, scale: 0.9, degrees: -50 }),
];

const firefly = by => [
  at(
    by({ y: -40 }, { x: -2, y: -32 }, { x: -3, y: -42, degrees: -10 }),
    filled(circle(19, 9, by(17, 20, 25)), GLOW, 0.4),
    solid(ellipse(17, 8, 13, 11, 25), GLOW),
    solid(
      `M-2 12l-2 7M6 14v7${by(
        'M-6-10Q16-16 26-1Q10 16-6 12Z',
        'M-6-10Q16-16 26-1Q10 16-6 12ZM0-2L25-1',
        'M-6-8L12-4Q14 8 7 15L-6 12ZM0-8Q2-30 18-30Q20-14 0-8ZM2-6Q18-24 32-15Q22-2 2-6Z',
      )}`,
      CHARCOAL,
    ),
    solid(
      `M-20-16Q-22-25-29-26Q-22-25-20-16M-10-17Q-10-26-5-29Q-10-26-10-17${ellipse(
        -14,
        -2,
        17,
        15.5,
      )}`,
      paints.coral,
    ),
    small(ellipse(-15.5, 2, 14.5, 11), inks.cream),
    face(by, { x: -15.5, y: 0.5, gap: 6, mouth: 'smile' }),
  ),
  by(
    [],
    [],
    filled(
      star(-30, -14, 6, 4) + star(34, -72, 6, 4) + star(36, -10, 4, 4),
      paints.yellow,
    ),
  ),
];

const dragonfly = by => [
  by([], [], fine('M-38-8C-14-2-14-20-24-18C-34-14-16 2 8-9', inks.white)),
  at(
    by(
      { y: -56 },
      { x: -2, y: -58, degrees: -10 },
      { x: -6, y: -57, degrees: -26, scale: 0.95 },
    ),
    small(
      both(
        'M3 11C14-1 38-3 39 5C38 14 16 15 3 13ZM3 16C16 14 35 16 34 24C30 32 12 25 3 18Z',
      ),
      WING,
    ),
    line(both('M14 9L32 5M13 19L28 23'), paints.sky, 1.4),
    solid(
      `${whole('M0 4C9 4 8 18 4 22L3.4 44Q2 48 0 48')}M-3 28h6M-3 34h6M-3 40h6`,
      paints.red,
    ),
    solid(whole('M0-13C8-21 21-14 17-2C16 7 8 10 0 10'), paints.coral),
    specks(inks.cream, 5.6, [-8.5, -7], [8.5, -7]),
    face(by, { y: -6.5, gap: 8.5, mouth: 'smile', chin: 3.5 }),
  ),
];

const beetle = by => [
  at(
    by({}, {}, { x: 3, y: -5, degrees: 10 }),
    line(
      'M-8-10L-12-4L-10 0h-4M9-10L7-4L10 0H6M24-10L30-5L29 0h4',
      inks.line,
      2.8,
    ),
    solid('M-4-9C-10-50 38-48 36-12Q18-4-4-9Z', BEETLE),
    solid(
      'M-23-33Q-28-42-28-52Q-37-55-37-63Q-34-66-32-62Q-30-58-26-58Q-22-59-22-65Q-19-68-17-64Q-16-57-22-52Q-21-43-15-37L-8-37Q-7-42-11-46Q0-46 1-33C10-20 2-7-13-7C-32-7-35-24-24-32Z',
      '#B57A50',
    ),
    line('M12-32Q21-33 26-26', inks.woodLight, 2.6),
    face(by, { x: -14, y: -23, gap: 7, mouth: 'smile', ink: DEEP_INK }),
  ),
  bringing(by, gifts.melon, { x: -31, y: -9 }),
];

const bagworm = by => [
  solid('M24 1Q38-34 22-58Q10-72-22-66Q10-80 27-61Q45-36 33 1Z', inks.wood),
  small(
    'M-18-67Q-28-78-39-68Q-29-59-18-67ZM6-72Q10-84 23-81Q19-69 6-72ZM29-58Q27-72 40-74Q43-61 29-58ZM28-10Q26-22 14-20Q16-8 28-10Z',
    paints.orange,
  ),
  at(
    { x: -5, y: -69, degrees: by(0, -4, 18), scale: by(0.85, 1, 1) },
    marked(
      whole(
        'M0 6Q10 9 17 22L15 22Q21 29 21 38L17 36Q19 44 15 52L12 48Q11 55 6 59L4 56L0 63',
      ) + 'M0 0V6',
      inks.wood,
      [
        'M-14 37Q-4 38-7 50Q-15 47-14 37ZM7 46Q11 52 3 57Q0 50 7 46ZM-1 9Q0 17-10 19Q-9 12-1 9Z',
        paints.yellow,
      ],
      [
        'M13 35Q17 43 9 46Q5 39 13 35ZM-3 42Q3 48-3 56Q-8 50-3 42ZM3 10Q11 13 11 20Q3 18 3 10Z',
        paints.brown,
      ],
    ),
    small(
      by(
        ellipse(0, 28.5, 14, 7.5),
        ellipse(0, 28, 13.5, 11),
        ellipse(0, 28, 14, 12),
      ),
      inks.cream,
    ),
    face(by, { y: 26.5, gap: 6, mouth: by('none', 'smile', 'smile') }),
  ),
];

export const insects = {
  honeybee: { draw: honeybee, hide: hides.leaf, peek: { degrees: 4 } },
  ladybird: {
    draw: ladybird,
    hide: hides.leaf,
    peek: { x: -4, y: -18, degrees: 10 },
  },
  firefly: { draw: firefly, hide: hides.grass, peek: { degrees: 0 } },
  dragonfly: { draw: dragonfly, hide: hides.grass, peek: { x: 6, y: -2 } },
  beetle: {
    draw: beetle,
    hide: hides.stump,
    peek: { x: -3, y: -18, degrees: 24, scale: 0.8 },
  },
  bagworm: { draw: bagworm },
};

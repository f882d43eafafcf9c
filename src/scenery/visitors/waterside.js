import { inks } from '../../constants/tokens';
import { both, whole } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, dots, ellipse } from '../../drawing/paths';
import { line, solid } from '../../drawing/pen';
import {
  CHARCOAL,
  DEEP_INK,
  at,
  bringing,
  face,
  limbs,
  marked,
  small,
  wing,
} from './features';
import { gifts } from './gifts';
import { hides } from './hides';

const DUCK = '#A8825E';
const KINGFISHER = '#43B4D6';
const CRAB = '#F2825F';

const duckling = () => [
  small('M-8-16l-6 2l6 2Z', paints.orange),
  small(
    'M-6-10C-14-22 6-26 4-12Q8-10 12-13C14 3-12 4-6-10ZM-4-16v.6M0-7q3 3 6 0',
    paints.yellow,
  ),
];

const spotbill = by => [
  at(
    by({}, {}, { x: 6, degrees: 2 }),
    small('M-3-9V-3L-11 1H0V-9M9-9V-3L2 1H12V-9', paints.orange),
    solid(
      'M-17-34Q6-38 20-32Q28-32 34-38C36-14 20-7 2-7C-20-7-26-22-17-34ZM-15-22q2 3 4 0M-11-15q2 3 4 0',
      DUCK,
    ),
    solid(
      by(
        'M-3-28Q12-34 27-26Q14-8-3-22',
        'M-3-28Q12-34 27-26Q14-8-3-22',
        'M0-28Q10-52 28-52Q30-28 8-19',
      ),
      paints.brown,
    ),
    line(by('M12-22l6-3', 'M11-21l7-3', 'M15-31l5-6'), paints.blue, 3.6),
    marked(
      'M-19-35C-34-40-30-66-12-66C6-66 9-42-2-35Q-10-30-19-35Z',
      inks.woodLight,
      [
        'M-25-58Q-21-66-12-66Q0-65 3-54Q-10-63-25-58ZM-9-52L1-50L-9-49ZM-27-51L-18-52V-49H-27Z',
        DUCK,
      ],
    ),
    small('M-26-50Q-31-46-38-45Q-40-39-23-41Z', CHARCOAL),
    small('M-34-46Q-43-47-41-42Q-38-40-34-40Z', paints.yellow),
    face(by, { x: -14, y: -50, gap: 0 }),
  ),
  bringing(by, duckling, { x: -29, y: 1 }),
];

const hatchling = () => [
  small(`${circle(-11, -7, 5)}M-12-8v.6M-7-2v3h4v-3M4-2v3h4v-3`, paints.lime),
  small('M-8-2C-8-15 11-15 11-2ZM-1-11L0-2M5-10L5-2', paints.green),
];

const turtleHead = (by, place) =>
  at(
    place,
    solid(ellipse(0, 0, 15.5, 13), paints.lime),
    face(by, { y: -1, gap: 6.5, mouth: 'smile' }),
  );

const turtleShell = () => [
  solid(
    'M-14-13C-14-48 34-48 34-13ZM3-31H16L20-22L15-14H4L-1-22ZM3-31L0-36M16-31L19-37M20-22L31-25M-1-22L-11-25',
    '#6FAE72',
  ),
  solid('M-14-15H34C38-14 38-8 33-8H-13C-18-8-18-14-14-15Z', paints.sand),
];

const turtleLimbs = () =>
  solid(
    'M30-13L41-7L29-6ZM-9-10Q-16 1-8 1Q2 2 2-10ZM16-10Q15 2 25 1Q32 0 27-10ZM-31-32Q-28-9-8-9L-6-20Q-15-20-16-36Z',
    paints.lime,
  );

const turtle = by =>
  by(
    [
      turtleHead(by, { x: -22, y: -11, scale: 0.85, degrees: -10 }),
      at({ x: 2, y: 9 }, turtleShell()),
    ],
    [
      turtleLimbs(),
      turtleShell(),
      turtleHead(by, { x: -25, y: -39, degrees: -6 }),
    ],
    [
      turtleLimbs(),
      turtleShell(),
      turtleHead(by, { x: -26, y: -42, degrees: 8 }),
      at({ x: 13, y: -41, scale: 1.15 }, hatchling()),
    ],
  );

const crab = by => [
  limbs(
    both(
      'M18-18Q30-20 34-10M18-13Q27-12 29-3M15-9Q21-7 21 0' +
        by('M18-26L25-38', 'M18-24L28-31', 'M18-26L28-46'),
    ),
    CRAB,
  ),
  [1, -1].map(side =>
    at(
      {
        x: side * by(25, 29, 28),
        y: by(-38, -30, -46),
        degrees: side * by(-6, 14, 12),
        flipped: side < 0,
      },
      solid('M0 1C-12 0-12-14-5-20L0-9L5-21C13-14 12 0 0 1Z', CRAB),
    ),
  ),
  marked(
    whole('M0-36L4-36C5-45 16-44 15-34Q23-31 23-22C22-11 14-6 0-6'),
    CRAB,
    [whole('M0-15Q10-15 18-12Q12-6 0-6'), paints.butter],
  ),
  face(by, { y: -31, gap: 9.5, mouth: 'smile', chin: 2 }),
  by(small(circle(-3, -50, 3.4) + circle(4, -58, 2.4), inks.white), [], []),
];

const kingfisher = by => [
  line('M2-8V0h-4M11-8V0h-4', paints.red, 2.6),
  solid('M20-20L35-8L28-4L14-12Z', paints.blue),
  marked(
    'M-15-42C-20-68 18-70 18-44C28-32 28-8 8-6C-10-6-16-22-12-34Z',
    KINGFISHER,
    [
      'M-12-33Q0-36 8-31L18-9Q14-6 8-6C-10-6-16-22-12-33ZM-14-50Q-2-55 10-49V-42L-14-44Z',
      paints.orange,
    ],
    [
      `M9-49Q18-47 16-39Q10-39 9-42ZM-15-42L-2-38L-12-33Z${dots(1, [
        [-5, -57],
        [1, -59],
        [6, -56],
        [11, -54],
      ])}`,
      inks.white,
    ],
  ),
  wing(by, { x: 5, y: -28 }, paints.blue),
  bringing(by, gifts.fish, { x: -31, y: -33, degrees: 186, scale: 1.1 }),
  small('M-14-51L-41-44L-14-42Z', CHARCOAL),
  face(by, { x: -4, y: -48, gap: 0, ink: DEEP_INK }),
];

const swan = by => [
  by([], [], solid('M0-24Q-4-52 10-66Q20-50 16-24Z', inks.white)),
  solid(
    'M-26-60C-30-80-2-82-3-62C-4-48-16-38-11-29Q6-34 22-26Q32-26 39-33C40-8 24 0 2 0C-30 0-29-22-23-36Q-19-45-16-53Q-23-53-26-60Z',
    inks.white,
  ),
  solid(
    by(
      'M-4-22Q12-36 30-28Q24-8 2-10',
      'M-5-21Q6-40 32-36Q31-30 26-28Q30-22 21-19Q20-8 0-10',
      'M0-20Q10-54 38-60Q40-51 34-47Q39-40 30-35Q33-28 24-25Q22-12 6-11',
    ),
    inks.white,
  ),
  small('M-24-68L-38-58Q-30-56-22-59Z', paints.yellow),
  small('M-33-62L-39-58Q-36-56-31-57Z', CHARCOAL),
  face(by, { x: -16, y: -66, gap: 0 }),
];

export const waterside = {
  spotbill: {
    draw: spotbill,
    hide: hides.grass,
    peek: { x: 3, y: -1, degrees: -3 },
  },
  turtle: { draw: turtle },
  crab: { draw: crab, hide: hides.stone, peek: { y: -11 } },
  kingfisher: { draw: kingfisher, hide: hides.stone, peek: { x: 1, y: -3 } },
  swan: { draw: swan, hide: hides.grass, peek: { x: 2, y: -1, degrees: -3 } },
};

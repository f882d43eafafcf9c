import { inks } from '../../constants/tokens';
import { both, whole } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, dots, ellipse } from '../../drawing/paths';
import { line, solid } from '../../drawing/pen';
import { filled } from '../../drawing/shapes';
import {
  DEEP_INK,
  at,
  bringing,
  face,
  isFriend,
  marked,
  small,
} from './features';
import { gifts } from './gifts';
import { hides } from './hides';

const SHIBA = '#E9A45F';
const TABBY = '#BDB8B4';
const TABBY_STRIPE = '#7F7773';
const TANUKI = '#C4A27C';
const TANUKI_DARK = '#80624C';
const MOLE = '#9A8A88';

const shiba = by => [
  at(
    by({ x: 27, y: -34 }, { x: 27, y: -21 }, { x: 29, y: -52 }),
    solid(circle(0, 0, 10), SHIBA),
    solid('M-5 8C-10-5 5-8 5 0Q4 4 0 2', inks.cream),
  ),
  isFriend(by)
    ? [
        solid(
          'M-8-32Q8-32 17-43C32-50 40-34 35-20L37-4Q37 0 28 0Q25-2 28-5L24-17Q14-4 0-2Z',
          SHIBA,
        ),
        solid(ellipse(-22, -4, 8, 4.5) + ellipse(0, -4, 8, 4.5), inks.cream),
      ]
    : marked(
        'M-20-36Q-23-20-19-6Q-24 0-16 0H17C29-4 24-24 9-38ZM-8-13V0M3-14V0',
        SHIBA,
        [
          `M-20-34H4Q2-20-8-16Q-19-20-20-34ZM-19-6H14Q18-5 17 0H-16Q-24 0-19-6Z`,
          inks.cream,
        ],
      ),
  at(
    by(
      { x: -7, y: -47 },
      { x: -7, y: -49, degrees: 8 },
      { x: -11, y: -25, degrees: -8 },
    ),
    marked(
      whole(
        'M0-17Q5-17 8-16Q12-26 17-27Q23-21 21-9Q24-4 24 2C24 12 14 18 0 18',
      ),
      SHIBA,
      [
        whole('M0-2Q4-2 6 3Q14 6 24 2C24 12 14 18 0 18') +
          both('M12-15L16.5-22Q19-17 18-12Z') +
          dots(2.2, [
            [-8, -7.5],
            [8, -7.5],
          ]),
        inks.cream,
      ],
    ),
    face(by, { gap: 10, mouth: 'muzzle' }),
  ),
  bringing(by, gifts.ball, { x: -35, y: -6 }),
];

const tabby = by => [
  solid(
    by(
      'M16-12C40-14 28-40 38-46C42-52 32-56 28-49C22-38 28-22 14-20Z',
      'M16-2C42 0 40-20 38-28C36-34 29-32 30-26C33-14 28-9 16-10Z',
      'M16-4C42-6 33-30 39-42C42-49 33-52 31-45C25-32 33-14 16-12Z',
    ),
    TABBY_STRIPE,
  ),
  solid(whole('M0-34L10-34C20-24 26 0 13 0L0 0'), TABBY),
  line(both('M16-21L11-19M19-14L14-13'), TABBY_STRIPE, 2.6),
  solid(
    `M0-13V-3C0 2 10 2 10-3V-10${by(
      '',
      'M0-13V-3C0 2-10 2-10-3V-10',
      'M-12-27Q-20-27-28-22C-33-18-28-13-24-15Q-18-18-11-17',
    )}`,
    TABBY,
  ),
  at(
    { y: -45, degrees: by(-4, 0, -12) },
    marked(
      whole('M0-16Q6-16 9-15Q15-24 21-25Q24-18 22-7C29 8 18 16 0 16') +
        both('M22 3L31 1M22 8L30 9'),
      TABBY,
      [
        whole('M0-16L2-16Q2-7 0-6') +
          both('M4-16L8-15Q7-8 5-8ZM23-5L16-2L24 0Z'),
        TABBY_STRIPE,
      ],
      [ellipse(0, 8, 8.5, 6.4) + both('M13-14L19-21L19-11Z'), '#FFEFEA'],
    ),
    face(by, { gap: 10.5, mouth: 'muzzle' }),
  ),
  bringing(by, gifts.yarn, { x: -31, y: -7 }),
];

const tanuki = by => [
  solid(
    'M14-6C34 2 46-16 39-30C26-32 16-22 14-6Z' +
      ellipse(-11, -3, 7, 4) +
      ellipse(11, -3, 7, 4),
    TANUKI_DARK,
  ),
  solid(ellipse(0, -20, 22, 18), TANUKI),
  small(`${ellipse(0, -16, 13, 12)}M-1.5-12l3 3m0-3l-3 3`, inks.cream),
  by(
    [],
    solid(both('M17-31C26-26 18-14 12-19Q10-23 17-31Z'), TANUKI_DARK),
    solid(
      'M17-31C24-22 10-15 8-21Q8-26 17-31ZM-17-30Q-26-40-31-35C-34-30-27-24-20-22Z',
      TANUKI_DARK,
    ),
  ),
  at(
    { y: -47, degrees: by(0, -5, 9) },
    solid(
      dots(6.5, [
        [-16, -15],
        [16, -15],
      ]),
      TANUKI_DARK,
    ),
    solid(whole('M0-17C14-17 21-10 23-1L28 5L23 7C19 14 10 16 0 16'), TANUKI),
    filled(both('M4-1C6-10 19-6 21 6Q16 13 8 11Z'), TANUKI_DARK),
    filled(ellipse(0, 8, 7.5, 6.6), inks.cream),
    face(by, { gap: 10.5, mouth: 'muzzle', ink: DEEP_INK }),
    small('M-5-15C-10-24 0-30 8-29C10-20 4-13-5-15ZM-7-12L2-23', paints.green),
  ),
  bringing(by, gifts.persimmon, { x: -32, y: -7 }),
];

const mole = by => [
  at(
    by({ y: -24, degrees: -6 }, { y: -38 }, { y: -44, degrees: 5 }),
    solid(
      whole(`M0-18C16-18 21-4 22 ${by(14, 30, 34)}L0 ${by(14, 30, 34)}`),
      MOLE,
    ),
    filled(ellipse(0, 5, 8, 7), paints.sand),
    face(by, { y: -3, gap: 9.5, mouth: 'smile', chin: 5, ink: DEEP_INK }),
    small(
      ellipse(0, 0.5, 4.4, 3.2) + both('M17 2L27 0M17 6L27 7'),
      paints.rose,
    ),
  ),
  solid(
    'M-36 2Q-38-6-29-7Q-26-16-16-13Q-8-17 0-13Q9-17 16-13Q27-16 29-7Q38-6 36 2ZM-17-4h2M2-6h2M19-3h2',
    inks.wood,
  ),
  by(
    [],
    small(
      both(
        'M12-18C12-28 28-28 29-19Q32-10 26-14Q24-6 21-13Q16-6 16-13Q10-10 12-18Z',
      ),
      paints.pink,
    ),
    small(
      both(
        'M19-27C15-32 18-37 22-39Q25-48 28-40Q36-45 33-37Q42-36 34-31Q26-22 19-27Z',
      ),
      paints.pink,
    ),
  ),
  bringing(by, gifts.gem, { x: -31, y: -52, degrees: -12 }),
];

export const villageAnimals = {
  shiba: { draw: shiba, hide: hides.grass, peek: { x: 4, y: -3 } },
  tabby: { draw: tabby, hide: hides.bush },
  tanuki: { draw: tanuki, hide: hides.bush, peek: { x: 2, y: -2, degrees: 0 } },
  mole: { draw: mole },
};

import { inks } from '../../constants/tokens';
import { both, whole } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle } from '../../drawing/paths';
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

const WHITE_EYE = '#AECB52';
const WHITE_EYE_WING = '#86A844';
const SWALLOW = '#6479C2';
const SWALLOW_WING = '#5365AC';
const SPARROW = '#B9784C';

const LEGS = 'M-8-8V0M-12 1L-8 0M-8 0l3 1M5-8V0M1 1L5 0M5 0l3 1';

const perch = () => limbs('M-32 0Q-32-26-14-28L28-30M-30-14L-39-23', inks.wood);

const whiteEye = by => [
  by(
    [],
    limbs('M-30-1Q0-11 30-2M-18-4L-30-14', inks.wood),
    limbs('M-30-1Q0-11 30-2', inks.wood),
  ),
  solid('M-4-20L-5-9M5-20V-9M16-36L38-31Q39-26 34-24L12-24Z', WHITE_EYE_WING),
  marked(
    'M-26-52C-26-74 4-76 7-54Q12-42 24-34C18-22 8-17-2-17C-18-17-26-32-26-52Z',
    WHITE_EYE,
    ['M-23-33Q-4-42 17-25Q8-17-2-17Q-17-18-23-33Z', inks.cream],
    ['M-26-51Q-12-48-10-36L-23-33Q-26-42-26-51Z', paints.yellow],
    [circle(-12, -56, 6), inks.white],
  ),
  wing(by, { x: -2, y: -40 }, WHITE_EYE_WING),
  small('M-25-57Q-33-56-37-52L-25-51Z', CHARCOAL),
  face(by, { x: -12, y: -56, gap: 0 }),
  bringing(by, gifts.plumBlossom, { x: -34, y: -43 }),
];

const swallow = by => [
  by([], line(LEGS), []),
  at(
    by({}, {}, { y: -12, degrees: -6 }),
    solid(
      `M10-22L42-24L25-16L41-6L8-12Z${by(
        '',
        '',
        'M-16-34Q-30-54-38-54Q-37-30-17-22Z',
      )}`,
      SWALLOW_WING,
    ),
    marked(
      'M-25-40C-25-62 9-62 9-41Q11-28 19-19Q10-6-3-6C-16-6-22-18-21-28Q-25-33-25-40Z',
      SWALLOW,
      ['M-21-24Q-8-20 4-28L14-14Q7-6-3-6C-14-6-21-15-21-24Z', inks.white],
      ['M-23-31Q-17-32-14-39L-10-46L-6-39Q-3-32 4-28Q-8-20-21-24Z', '#D9604F'],
    ),
    solid(
      by(
        'M2-31Q18-34 30-13Q6-12 2-31Z',
        'M3-30Q16-50 41-50Q30-28 9-20',
        'M3-30Q12-58 40-63Q32-32 9-20',
      ),
      SWALLOW_WING,
    ),
    face(by, { x: -9, y: -43, gap: 8.5, ink: DEEP_INK }),
    small('M-15-39L-10-41.5L-7-39L-10-36.5Z', paints.slate),
  ),
  bringing(by, gifts.shell, { x: -24, y: -8, degrees: -15 }),
];

const sparrow = by => [
  solid(`${LEGS}M16-26L36-41Q41-38 40-33L20-13Z`, paints.brown),
  marked(
    'M-27-38C-27-62 6-63 11-42Q25-35 24-21C20-8 8-5-3-5C-22-5-32-20-27-38Z',
    inks.cream,
    [
      'M-27-38C-27-62 6-63 11-42Q25-35 24-21L4-28Q6-46-10-46Q-20-46-27-38Z',
      SPARROW,
    ],
    [
      'M-27-37Q-19-36-21-26Q-24-23-28-25ZM-3-38Q3-36 0-30Q-6-30-3-38Z',
      inks.line,
    ],
  ),
  wing(
    by,
    { x: 1, y: -25 },
    SPARROW,
    line('M9-1l-2 6M15 1l-2 6', inks.cream, 1.8),
  ),
  bringing(by, gifts.riceEar, { x: -32, y: -24, degrees: -22, scale: 0.9 }),
  small('M-26-44L-35-39L-26-35Z', CHARCOAL),
  face(by, { x: -15, y: -39, gap: 0 }),
];

const snowTit = by => [
  at(
    by(
      { x: 8, y: -24, degrees: -50 },
      { x: 2, y: -38, degrees: 66 },
      { x: 2, y: -38, degrees: 48 },
    ),
    solid('M0-3L32-5.5Q42-4 36 0Q41 4 30 5.5L0 3Z', CHARCOAL),
    line('M8 1.6L31 2.6', inks.white, 1.8),
  ),
  by([], perch(), perch()),
  at(
    { x: -3, y: by(-31, -54, -54), degrees: by(0, -14, 5) },
    solid(
      `M-6 20v6M6 20v6${whole('M0-25C15-25 24-12 24 2C24 17 13 23 0 23')}`,
      inks.white,
    ),
    solid(
      both(
        by(
          'M22-7Q26 4 12 8Q12-1 22-7Z',
          'M22-5Q29 6 20 16Q14 5 22-5Z',
          'M20-2Q25-16 35-16Q37-10 33-8Q34 2 21 6Z',
        ),
      ),
      '#B8938A',
    ),
    face(by, { y: -6, gap: 8, ink: DEEP_INK }),
    small('M-2-3H2L0-.4Z', paints.slate),
  ),
  bringing(by, gifts.berries, { x: -12, y: -44 }),
];

export const gardenBirds = {
  whiteEye: {
    draw: whiteEye,
    hide: hides.leaf,
    peek: { x: 1, y: 4, degrees: -4 },
  },
  swallow: {
    draw: swallow,
    hide: hides.grass,
    peek: { degrees: -12, x: 4, y: -12 },
  },
  sparrow: { draw: sparrow, hide: hides.grass, peek: { y: -9, degrees: 6 } },
  snowTit: {
    draw: snowTit,
    hide: hides.stump,
    peek: { x: 4, y: -12, degrees: 0 },
  },
};

import { inks } from '../../constants/tokens';
import { both, whole } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { dots, ellipse } from '../../drawing/paths';
import { line, solid, specks } from '../../drawing/pen';
import { filled } from '../../drawing/shapes';
import { DEEP_INK, at, bringing, face, limbs, marked, small } from './features';
import { gifts } from './gifts';
import { hides } from './hides';

const MONKEY = '#CDB194';
const MONKEY_FACE = '#F7998C';
const FOX = '#F6B24E';
const CHIPMUNK = '#DDA468';
const DEER = '#D39A62';
const BOAR = '#C29363';

const MONKEY_ARM = 'M18-28C24-16 12-9 5-12Q2-17 11-21';

const monkey = by => [
  solid(whole('M0-34L13-34C24-24 24-2 14-1L0-1'), MONKEY),
  by(
    [],
    solid(both(MONKEY_ARM), MONKEY),
    solid(
      `${MONKEY_ARM}M-17-18Q-36-24-37-42C-36-47-29-47-29-42Q-27-31-15-29`,
      MONKEY,
    ),
  ),
  solid(
    ellipse(-15, -4, 7, 4.4, 20) + ellipse(15, -4, 7, 4.4, -20),
    MONKEY_FACE,
  ),
  at(
    { x: by(0, 0, 3), y: -47, degrees: by(0, -6, 8) },
    solid(
      dots(5.5, [
        [-22, 0],
        [22, 0],
      ]),
      MONKEY_FACE,
    ),
    solid(whole('M0-20C14-20 21-10 21 2L23 8L19 9Q14 18 0 18'), MONKEY),
    small(whole('M0-7C7-16 19-7 14 2C18 10 9 15 0 15'), MONKEY_FACE),
    face(by, { y: 0, gap: 7, mouth: 'smile' }),
    small('M-11-17Q-13-25-8-25H8Q13-25 11-17Q0-20-11-17ZM5-25v6', inks.white),
  ),
  bringing(by, gifts.mandarin, { x: -33, y: -53 }),
];

const fox = by => [
  at(
    by(
      { x: 8, y: -8, degrees: 2 },
      { x: 6, y: -3, degrees: 6 },
      { x: 8, y: -5 },
    ),
    marked(
      'M0 0C22 4 35-10 33-28Q32-40 23-48Q22-39 14-31C6-22 12-12 0-10Z',
      FOX,
      ['M33-28Q32-40 23-48Q22-39 14-31L19-26L23-31L27-25Z', inks.white],
    ),
  ),
  solid('M-16-36C-22-22-30 0-18 0H4C16 0 8-22 0-36Z', FOX),
  filled('M-16-32H0Q0-20-8-15Q-16-20-16-32Z', inks.white),
  solid(
    'M-17-15L-16-8H-9V-13V-2C-9 2-20 2-16-4V-8M2-15L1-8H-6V-13V-2C-6 2 5 2 1-4V-8',
    '#6E5648',
  ),
  at(
    { x: -8, y: -46, degrees: by(-4, 0, -10) },
    marked(
      whole('M0-14L6-13Q11-27 20-32Q26-20 20-7Q22-1 27 3Q16 9 9 13Q4 18 0 18'),
      FOX,
      [
        whole('M0 6Q5 7 7 4Q16-1 27 3Q16 9 9 13Q4 18 0 18') +
          both('M11-13L18-23Q20-16 17-10Z'),
        inks.white,
      ],
      [both('M13-26Q16-30 20-32Q22-28 22.5-23Z'), inks.line],
    ),
    face(by, { y: 0, gap: 9.5, mouth: 'muzzle', chin: 2.5 }),
  ),
  bringing(by, gifts.mittens, { x: -29, y: -10, degrees: -12 }),
];

const chipmunk = by => [
  solid(
    'M6-4C34 0 36-24 33-38C44-38 44-62 26-63C8-62 12-40 15-28Q16-18 6-16Z',
    CHIPMUNK,
  ),
  solid('M-20-32C-28-18-24-8-20-4Q-27 1-18 1H6C20-2 16-24 2-34Z', CHIPMUNK),
  line(
    'M20-12C32-24 14-50 27-55Q35-54 34-46M2-27Q11-18 9-8M-2-23Q4-16 3-8',
    paints.brown,
    3,
  ),
  filled(ellipse(-12, -13, 9, 12), inks.cream),
  at(
    { x: -11, y: -42, degrees: by(-4, 0, -9) },
    marked(
      whole(
        `M0-16L7-15C7-27 20-25 15-10Q17-6 17-3C${by(
          '22 8 14 15',
          '29 2 24 18',
          '24 6 18 16',
        )} 0 15`,
      ),
      CHIPMUNK,
      [
        whole(
          `M0 0Q6 7 17 2C${by('18 10 10 15', '27 6 19 17', '22 8 14 16')} 0 15`,
        ) +
          ellipse(-8.5, -1, 4.4, 5.4) +
          ellipse(8.5, -1, 4.4, 5.4),
        inks.cream,
      ],
      [
        whole('M0-16L2.4-16Q2-6 0-4') + both('M10-15Q11-22 14-20L13-13Z'),
        paints.brown,
      ],
    ),
    face(by, { y: -1, gap: 8.5, mouth: 'muzzle' }),
  ),
  bringing(by, gifts.acorn, { x: -15, y: -15, degrees: -10 }),
  small(
    by(
      dots(3.2, [
        [-18, -26],
        [-4, -26],
      ]),
      'M-22-23C-12-25-11-16-20-17M-3-23C-13-25-14-16-5-17',
      dots(3.2, [
        [-25, -12],
        [-5, -14],
      ]),
    ),
    CHIPMUNK,
  ),
];

const deer = by => [
  solid(ellipse(31, -35, 4, 6, 30), inks.white),
  solid(
    `M-16-42L-4-44Q0-35 8-35H22C34-34 34-22 31-16L31 0H26L23-14L20-15L19 0H14L14-15H3L1 0H-4L-5-15${by(
      'L-8 0H-13L-13-19',
      'L-10 0H-15L-13-19',
      'L-16-15L-17-8H-22Q-24-22-14-22',
    )}Q-18-28-16-42Z`,
    DEER,
  ),
  specks(
    inks.cream,
    1.8,
    [6, -29],
    [14, -30],
    [22, -29],
    [10, -23],
    [18, -23],
    [26, -23],
  ),
  at(
    by(
      { x: -11, y: -48 },
      { x: -13, y: -40, degrees: -18 },
      { x: -11, y: -50, degrees: 5 },
    ),
    limbs(both('M6-12Q10-19 8-29M9-19Q15-20 17-26'), inks.woodLight),
    solid(both('M12-10Q20-19 28-14Q26-3 15-3Z'), paints.sand),
    marked(whole('M0-14C12-14 17-6 17 2C17 9 9 12 7 14Q4 17 0 17'), DEER, [
      whole('M0 1Q7 1 7 14Q4 17 0 17'),
      inks.cream,
    ]),
    face(by, { y: 1, gap: 8.5, mouth: 'muzzle' }),
  ),
  bringing(by, gifts.maple, { x: -30, y: -31, degrees: -100, scale: 0.9 }),
];

const boarPiglet = by => [
  at(
    by({}, {}, { x: -1, y: -6, degrees: 10 }),
    solid(
      'M-18-10l1 10h5l2-10ZM-6-10l1 10h5l2-10ZM11-10l1 10h5l1-10ZM21-10l1 10h5l2-14ZM33-27q6 0 5-6q1 6-5 6M-25-36Q-31-46-26-50Q-18-48-16-41Z',
      paints.brown,
    ),
    solid('M-31-24C-28-44-8-45 6-44C42-44 42-6 14-6H-10Q-30-7-31-24Z', BOAR),
    line(
      'M4-38Q18-39 26-32M6-29Q20-30 30-24M6-20Q18-20 28-17M4-12H18',
      paints.butter,
      3.4,
    ),
    solid('M-10-39Q-7-51 1-50Q5-42-1-35', paints.brown),
    face(by, { x: -16, y: -29, gap: 7.5, ink: DEEP_INK }),
    solid(`${ellipse(-23, -18, 8, 6)}M-25.5-19v2M-20.5-19v2`, paints.pink),
  ),
  bringing(by, gifts.sweetPotato, { x: -28, y: -5 }),
];

export const hillAnimals = {
  monkey: { draw: monkey, hide: hides.stone },
  fox: { draw: fox, hide: hides.stone, peek: { x: 3, y: -3, degrees: -4 } },
  chipmunk: { draw: chipmunk, hide: hides.stump, peek: { x: 4, y: -8 } },
  deer: { draw: deer, hide: hides.bush, peek: { x: 6, y: -2, degrees: 0 } },
  boarPiglet: {
    draw: boarPiglet,
    hide: hides.grass,
    peek: { x: -6, y: -11, degrees: 22 },
  },
};

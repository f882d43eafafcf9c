import { inks } from '../constants/tokens';
import { circle } from '../drawing/paths';
import { filled, star } from '../drawing/shapes';
import { blend } from '../utils/colors';
import { range } from '../utils/numbers';
import { CLEAREST_STAGE, FAIR_DAY } from './light';
import { orbShapes, shaftShapes } from './sunAndMoon';

export const SKY_BOX = [0, 0, 390, 390];

/** The top of the sky, which a picture with no bars over it leaves out. */
export const HEADROOM = 68;

// Overcast and then clear: the top of the sky, its middle, the horizon, the clouds.
const COLORS = {
  light: {
    dawn: [
      ['#BFC2D6', '#DCD3DA', '#F1E2DA', '#EBE4E9'],
      ['#86B4F6', '#FAC8D8', '#FFE7A6', '#FFF4EE'],
    ],
    day: [
      ['#C0C8D6', '#D3D9E0', '#EBEDEA', '#E9ECF2'],
      ['#4FAEFA', '#90D1FC', '#D6F4FA', '#FFFFFF'],
    ],
    dusk: [
      ['#A09EB6', '#C2B0B8', '#E2C5B0', '#D2C3CA'],
      ['#8C88E6', '#F89FAE', '#FFCA70', '#FFDCC8'],
    ],
    night: [
      ['#343B50', '#434B62', '#596178', '#565E76'],
      ['#111E6A', '#243A98', '#5560BC', '#4C5CAC'],
    ],
  },
  dark: {
    dawn: [
      ['#383C50', '#4E4A5A', '#665A60', '#5B576B'],
      ['#1F3F88', '#684C98', '#A45660', '#85608C'],
    ],
    day: [
      ['#404A58', '#4D5864', '#5C686F', '#5C6776'],
      ['#12509E', '#1B66AA', '#2C7494', '#44709F'],
    ],
    dusk: [
      ['#383548', '#4C414F', '#65514E', '#594C5C'],
      ['#33257E', '#80367A', '#AA522A', '#924E74'],
    ],
    night: [
      ['#1C212E', '#272E3E', '#394152', '#363E50'],
      ['#070F48', '#14226E', '#363A90', '#2E3A84'],
    ],
  },
};

// Each cloud stays until the stage at which it clears.
const CLOUDS = [
  { x: 214, y: 50, size: 1.3, until: 1 },
  { x: 372, y: 70, size: 1, until: 1 },
  { x: 226, y: 134, size: 0.85, until: 1 },
  { x: 44, y: 126, size: 0.95, until: 2 },
  { x: 24, y: 58, size: 1.1, until: 2 },
  { x: 286, y: 96, size: 0.95, until: 2 },
  { x: 112, y: 74, size: 1, until: 3 },
  { x: 386, y: 146, size: 0.85, until: 4 },
  { x: 304, y: 42, size: 0.75, until: 5 },
  { x: 140, y: 118, size: 0.6, until: 6 },
];

const colorsOf = (stage, scheme, { hour }) => {
  const [overcast, clear] = COLORS[scheme][hour];
  return overcast.map((color, part) =>
    blend(color, clear[part], stage / CLEAREST_STAGE),
  );
};

/** Round bumps, each [radius, across, down], from the left end of a cloud's base. */
const bumpsOf =
  bumps =>
  ({ x, y, size }) =>
    `M${x - 42 * size} ${y + 18 * size}${bumps
      .map(bump => bump.map(length => (length * size).toFixed(1)))
      .map(([radius, ...to]) => `a${radius} ${radius} 0 0 1 ${to}`)
      .join('')}Z`;

const cloudPath = bumpsOf([
  [10, 2, -20],
  [14, 20, -11],
  [21, 39, 1],
  [14, 21, 11],
  [9.6, 2, 19],
]);
const bellyPath = bumpsOf([
  [24, 26, -5],
  [30, 34, 0],
  [22, 24, 5],
]);

export const cloudShapes = (stage, scheme, ambience) => {
  const [, middle, , color] = colorsOf(stage, scheme, ambience);
  const clouds = CLOUDS.filter(({ until }) => stage < until);
  return [
    filled(clouds.map(cloudPath).join(''), color),
    filled(clouds.map(bellyPath).join(''), blend(color, middle, 0.35)),
  ];
};

const starsOf = stage =>
  filled(
    range(stage * (stage + 8))
      .map(n => {
        const at = [
          (n * 149 + 110) % 390,
          ((n * n * 37 + n * 11 + 60) % 223) + 8,
        ];
        return n % 3 ? circle(...at, 1) : star(...at, 3 + (n % 2) * 1.5, 4);
      })
      .join(''),
    inks.cream,
    0.85,
  );

/** The horizon's colour comes twice, since the land hides the lowest third. */
export const skyGradient = (stage, scheme, ambience = FAIR_DAY) => {
  const [top, middle, horizon] = colorsOf(stage, scheme, ambience);
  return [top, middle, horizon, horizon];
};

export const skyShapes = (
  stage,
  scheme,
  ambience = FAIR_DAY,
  isLit = false,
) => {
  const hasOrb = stage > 0 || isLit || ambience.festival === 'tsukimi';
  return [
    ...(stage > 0 && ambience.hour === 'night' ? [starsOf(stage)] : []),
    ...(isLit ? shaftShapes(scheme, ambience) : []),
    ...(hasOrb ? orbShapes(stage, scheme, ambience) : []),
    ...cloudShapes(stage, scheme, ambience),
  ];
};

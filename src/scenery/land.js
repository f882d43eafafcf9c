import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle, curve, ellipse } from '../drawing/paths';
import { filled, placed, stroked } from '../drawing/shapes';
import { blend, under } from '../utils/colors';
import { range } from '../utils/numbers';
import { festivalShapes } from './festivals';
import {
  CLEAREST_STAGE,
  daylightOf,
  FAIR_DAY,
  isSkyDark,
  LIGHT_ON_THINGS,
  poolShapes,
  seenIn,
} from './light';
import { treeShapes } from './tree';

const TREE_AT = { x: -145, y: -70 };
const FESTIVAL_AT = { x: 150, y: -70 };

// For each month: the far hill, the near one, and what grows on them.
const GROUNDS = [
  ['#D3E0F1', '#E7EFF9', '#AFC4DD'],
  ['#D6E4EE', '#E8F1F5', '#ABC8C6'],
  ['#DDE9BC', '#C6E0A0', '#8DBF78'],
  ['#D3ECBA', '#B6E09C', '#7BC077'],
  ['#C6E8B6', '#A4DA98', '#6DB978'],
  ['#B3E0B4', '#90D29A', '#56AC78'],
  ['#A8DB9C', '#84CB82', '#4CA566'],
  ['#AED992', '#8AC877', '#519F5C'],
  ['#CBDFA0', '#AED087', '#78AA64'],
  ['#E2DC9E', '#CBCF85', '#9AA95E'],
  ['#EBD5A0', '#DAC585', '#B09C5A'],
  ['#E3DCC4', '#D3CEAA', '#A3A680'],
];

/** The ground's colours in full daylight. `landShapes` dims them with the hour. */
export const groundColors = ({ month }) => {
  const [far, near, bed] = GROUNDS[month - 1];
  return { far, near, bed };
};

/** The colour in which the land ends, for whatever carries it on below. */
export const foregroundColor = (scheme, ambience, isLit) =>
  under(daylightOf(scheme, ambience, isLit), groundColors(ambience).near);

const farHillAt = x => -100 + 9 * Math.cos(x / 52);

const nearHillAt = x => -40 - 12 * Math.cos(x / 110);

// Hills run well past any box, so that wide and tall scenes are filled too.
const hill = heightAt => {
  const ridge = range(41).map(step => step * 50 - 1000);
  return `${curve(ridge.map(x => [x, heightAt(x)]))}V400H-1000Z`;
};

const RANGE = hill(x => -116 + 8 * Math.sin(x / 41));
const FAR_HILL = hill(farHillAt);
const NEAR_HILL = hill(nearHillAt);

const PEAK = 'M24-104Q88-124 117-172Q130-169 143-172Q172-124 236-104Z';
const PEAK_SNOW =
  'M102-151.5Q110-161 117-172Q130-169 143-172Q150-161 158-151.5l-10-4l-8 8l-9-8l-10 8l-7-8Z';
const HAZE = {
  dawn: '#BDBAF2',
  day: '#A8C2F0',
  dusk: '#A698F0',
  night: '#8FA4DC',
};
const BARE_PEAK_MONTHS = [7, 8, 9];

const GROVES = [-420, -330, -236, -92, 86, 196, 290, 400]
  .flatMap(x => [
    [x - 11, 7],
    [x, 11],
    [x + 12, 8],
  ])
  .map(([x, radius]) => circle(x, farHillAt(x), radius))
  .join('');

const ROOTS = [
  [-128, -14],
  [-86, 12],
  [104, -20],
  [128, 10],
  [-168, 30],
  [16, 58],
  [170, 44],
  [-250, 0],
  [262, 14],
];
const TUFTS = ROOTS.map(root => `M${root}l-3-6m7 6v-8m4 8l3-6`).join('');
const SNOWDRIFTS = ROOTS.map(root => `M${root}m-10 0q9-7 19-1q5-3 10 1`).join(
  '',
);

export const isSnowy = ({ month }) => month <= 2;

const RAINBOW = [paints.pink, paints.butter, paints.lime, paints.violet];

const rainbowOf = (stage, scheme, ambience) =>
  (stage === CLEAREST_STAGE ? RAINBOW : []).map((color, band) => {
    const radius = 176 - band * 9;
    return stroked(
      `M${-radius} -70a${radius} ${radius} 0 0 1 ${radius * 2} 0`,
      color,
      9,
      isSkyDark(scheme, ambience) ? 0.3 : 0.8,
    );
  });

const hillsOf = ambience => {
  const { far, near } = groundColors(ambience);
  return [filled(FAR_HILL, far), filled(NEAR_HILL, near)];
};

/** The hills alone on a fair day, for a picture too small to show more. */
export const bareLandShapes = (stage, scheme) => [
  ...rainbowOf(stage, scheme, FAIR_DAY),
  ...seenIn(daylightOf(scheme, FAIR_DAY, false), hillsOf(FAIR_DAY)),
];

export const groundShapes = ambience => {
  const { hour, month } = ambience;
  const { far, bed } = groundColors(ambience);
  return [
    filled(RANGE + PEAK, blend(HAZE[hour], far, 0.2)),
    ...(BARE_PEAK_MONTHS.includes(month)
      ? []
      : [filled(PEAK_SNOW, inks.white)]),
    filled(GROVES, blend(far, bed, 0.6)),
    ...hillsOf(ambience),
    filled(ellipse(TREE_AT.x - 3, TREE_AT.y + 2, 38, 7), bed, 0.4),
    stroked(isSnowy(ambience) ? SNOWDRIFTS : TUFTS, bed, 2.2, 0.6),
  ];
};

/** The hills, the tree and any `scenery` on them, in the light of the hour. */
export const landShapes = (
  stage,
  scheme,
  ambience = FAIR_DAY,
  isLit = false,
  scenery = [],
) => {
  const light = daylightOf(scheme, ambience, isLit);
  return [
    // What comes and goes is grouped, so that the views after it keep their places.
    placed({}, rainbowOf(stage, scheme, ambience)),
    ...seenIn(light, groundShapes(ambience)),
    placed({}, isLit ? poolShapes(scheme, ambience) : []),
    placed(
      TREE_AT,
      seenIn(blend(light, inks.white, 0.45), treeShapes(ambience.month)),
    ),
    ...seenIn(LIGHT_ON_THINGS[ambience.hour], scenery),
    placed(FESTIVAL_AT, festivalShapes(ambience.festival)),
  ];
};

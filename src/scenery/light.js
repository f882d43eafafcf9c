import { inks } from '../constants/tokens';
import { ellipse } from '../drawing/paths';
import { filled, repainted, star } from '../drawing/shapes';
import { blend, under } from '../utils/colors';

export const CLEAREST_STAGE = 5;

/** The ambience of pictures that do not follow the clock. */
export const FAIR_DAY = { hour: 'day', month: 5, festival: null };

// The colour of the light in which the land is seen.
const DAYLIGHT = {
  light: {
    dawn: '#FFF3F2',
    day: inks.white,
    dusk: '#FFE0D0',
    night: '#7F8BC2',
  },
  dark: { dawn: '#968CA0', day: '#97A8AE', dusk: '#9A8083', night: '#5A6698' },
};

/** The garden's things dim less, and not with the theme, to stay easy to make out. */
export const LIGHT_ON_THINGS = {
  dawn: '#FFF8F7',
  day: inks.white,
  dusk: '#FFEDE3',
  night: '#B4BADC',
};

/** The colour of the sun's or the moon's own rays. */
export const SHINE = {
  dawn: '#FFF8C8',
  day: '#FFF8B4',
  dusk: '#FFF0B0',
  night: '#FFF6C4',
};

export const daylightOf = (scheme, { hour }, isLit) =>
  blend(DAYLIGHT[scheme][hour], inks.white, isLit ? 0.2 : 0);

/** The same picture, seen in a coloured `light`. */
export const seenIn = (light, shapes) =>
  light === inks.white
    ? shapes
    : repainted(shapes, paint => under(light, paint));

/** Whether the sky is dark, so that what is written on it must be light. */
export const isSkyDark = (scheme, { hour }) =>
  scheme === 'dark' || hour === 'night';

/** How opaque one layer of shine is. A dark ground needs less to show it. */
export const shineOf = (scheme, ambience) =>
  isSkyDark(scheme, ambience) ? 0.12 : 0.36;

const MOTES = [
  [-88, -52, 4],
  [92, -128, 6],
  [108, -40, 4.5],
  [-76, -112, 3],
];

const poolOf = (...radii) => ellipse(6, -8, ...radii);

// The beam carries the sky's rays on, down from the skyline.
const BEAM = 'M-60-124L24-104Q88-124 117-172L156-8H-144Z';

/** Where the shaft of light lands, around めぶまる. */
export const poolShapes = (scheme, ambience) => [
  ...[poolOf(196, 66), poolOf(150, 46) + BEAM, poolOf(104, 28)].map(d =>
    filled(d, SHINE[ambience.hour], shineOf(scheme, ambience)),
  ),
  filled(MOTES.map(mote => star(...mote, 4)).join(''), inks.white, 0.9),
];

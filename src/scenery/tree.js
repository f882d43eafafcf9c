import { inks } from '../constants/tokens';
import { dots, ellipse } from '../drawing/paths';
import { petalRing } from '../drawing/plants';
import { filled, outlined, stroked } from '../drawing/shapes';
import { blend } from '../utils/colors';
import { cosDeg, range, sinDeg } from '../utils/numbers';

/* A cherry tree through the year, rooted at (0, 0). */

const BARK = '#A67C5B';
const BARK_LINE = '#74573F';
const LINE_WIDTH = 1.8;

const TRUNK =
  'M-14 1Q-7-5-7-20Q-7-34-9-42Q-24-52-33-74L-30-76Q-20-59-5-53Q-1-72-5-102H-1' +
  'Q6-76 5-56Q21-63 28-82L31-80Q26-56 8-42Q6-30 7-18Q8-5 15 1Q8 3 3 1Q-4 4-14 1Z';

const TWIGS =
  'M-31-74Q-36-86-35-98M-27-66Q-40-66-48-76M-21-60Q-22-78-17-88M-34-85l-9-6' +
  'M-3-101Q-3-114 1-124M-2-92Q-14-100-19-114M0-82Q12-92 15-112M12-98l11-7' +
  'M29-80Q34-90 33-100M23-64Q38-64 47-76M32-87l10-5';

const TIPS = [
  [-35, -98],
  [-48, -76],
  [-17, -88],
  [-43, -91],
  [1, -124],
  [-19, -114],
  [15, -112],
  [23, -105],
  [33, -100],
  [47, -76],
  [42, -92],
  [-38, -68],
  [36, -67],
  [-11, -100],
  [7, -90],
  [-2, -110],
];

const SNOW_CAPS =
  'M-30-69Q-40-70-46-78M26-67Q37-68 45-78M-5-98Q-13-104-17-115M14-102l8-6' +
  'M-36-89l-7-5M34-91l8-4M-17-62Q-12-57-6-56M7-60Q14-63 18-68M-17 2Q-8-2 0 2Q9-2 18 2';

// Boughs of the crown, each [x, y, radius across, radius down, scallops].
const CROWN = [0, -88, 49, 38, 13];
const BOUGHS = [
  [0, -108, 31, 21, 9],
  [-30, -80, 22, 16, 8],
  [29, -83, 23, 17, 8],
];

const SPECKS = [
  [-16, -104],
  [3, -97],
  [18, -108],
  [4, -119],
  [-40, -76],
  [-24, -73],
  [-29, -87],
  [21, -78],
  [39, -79],
  [32, -91],
  [-13, -114],
];

const FALLEN = [
  [-36, 5],
  [-24, 11],
  [24, 8],
  [38, 3],
  [8, 13],
  [-46, 12],
  [48, 12],
];

const scalloped = ([x, y, across, down, count]) => {
  const radius = ((across + down) * 1.9) / count;
  const [first, ...rest] = range(count + 1).map(n => {
    const degrees = (360 * n) / count + x + 12;
    return [x + across * sinDeg(degrees), y - down * cosDeg(degrees)].map(
      Math.round,
    );
  });
  return `M${first}${rest
    .map(to => `A${radius} ${radius} 0 0 1 ${to}`)
    .join('')}Z`;
};

const highlightOf = ([x, y, across, down]) =>
  scalloped([x + across / 6, y - down / 3, across * 0.58, down * 0.48, 7]);

const leavesAt = places =>
  places.map(([x, y], n) => ellipse(x, y, 3.6, 1.9, n % 2 ? 30 : -35)).join('');

const blossomsAt = (places, color) => [
  filled(places.map(at => petalRing(...at, 5)).join(''), color),
  filled(dots(1.2, places), '#E8799A'),
];

const trunk = () => [
  outlined(TRUNK, BARK, LINE_WIDTH, BARK_LINE),
  stroked('M-3-14h5M-1-23h5M-4-33h4', BARK_LINE, 1.4),
];

const bare = () => [stroked(TWIGS, BARK_LINE, 2.6), ...trunk()];

const crowned = (shade, color, highlight) => [
  outlined(
    [CROWN, ...BOUGHS].map(scalloped).join(''),
    shade,
    LINE_WIDTH * 2,
    blend(shade, inks.line, 0.5),
  ),
  filled(scalloped(CROWN), shade),
  ...trunk(),
  filled(BOUGHS.map(scalloped).join(''), color),
  filled(BOUGHS.map(highlightOf).join(''), highlight),
];

const leafy = (shade, color, highlight, speck, fallen = []) => [
  ...crowned(shade, color, highlight),
  filled(leavesAt([...SPECKS, ...fallen]), speck),
];

const snowy = () => [
  ...bare(),
  stroked(SNOW_CAPS, '#B4C5DE', 7),
  stroked(SNOW_CAPS, inks.white, 5),
];

const BY_MONTH = [
  snowy,
  () => [...snowy(), filled(dots(2.2, TIPS), '#E58A9B')],
  () => [
    ...bare(),
    filled(dots(10, TIPS), '#FFD3DE', 0.6),
    ...blossomsAt(TIPS, '#FFF0F4'),
  ],
  () => [
    ...crowned('#F2A0B8', '#FFC4D3', '#FFDCE5'),
    ...blossomsAt(SPECKS, '#FFF7F9'),
    filled(leavesAt(FALLEN), '#FFDCE5'),
  ],
  () => leafy('#72BC68', '#9BD878', '#BFE88F', '#E2F6B4'),
  () => [
    ...crowned('#4FA565', '#72C474', '#98D888'),
    filled(dots(2.4, SPECKS), '#E8645A'),
  ],
  () => leafy('#388F5C', '#52B068', '#7BC97A', '#A6DD8E'),
  () => leafy('#2F8257', '#45A062', '#6BBB6E', '#94D184'),
  () => leafy('#5E9A58', '#88B962', '#B3CE6E', '#EBD873'),
  () => leafy('#D38B3F', '#F0B54D', '#F9D56E', '#E47F3E', FALLEN.slice(0, 3)),
  () => leafy('#BF4A3E', '#E8684A', '#F5925A', '#FBC565', FALLEN),
  () => [
    ...bare(),
    filled(leavesAt([...TIPS.slice(8, 13), ...FALLEN]), '#D9814A'),
  ],
];

export const treeShapes = month => BY_MONTH[month - 1]();

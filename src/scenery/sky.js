import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle } from '../drawing/paths';
import { filled, placed, star, stroked } from '../drawing/shapes';
import { range } from '../utils/numbers';
import { raysPath } from './motifs/skyThings';

export const SKY_BOX = [0, 0, 390, 390];

// For each stage: the top of the sky, the horizon, and the clouds.
const COLORS = {
  light: [
    ['#C3CBD9', '#F0EFEC', '#E2E6EE'],
    ['#B5CCE3', '#F3F3EA', '#E9EDF5'],
    ['#A4CDEE', '#F1F6EA', '#F6F9FC'],
    ['#8FCBF6', '#E6F7EC', '#FFFFFF'],
    ['#76C1F8', '#E3FAE6', '#FFFFFF'],
    ['#62B8FA', '#FFF4D2', '#FFFFFF'],
  ],
  dark: [
    ['#2C3444', '#4A5363', '#454F62'],
    ['#26334D', '#475670', '#45536E'],
    ['#1F3056', '#41597F', '#455980'],
    ['#192B5C', '#3B5B8C', '#465F92'],
    ['#142560', '#3D5A9C', '#4B63A3'],
    ['#101D5E', '#65559F', '#5A64AE'],
  ],
};

const CLOUD =
  'M-42 18A14 14 0 0 1-34-8A25 25 0 0 1 12-14A17 17 0 0 1 36-4A11 11 0 0 1 42 18Z';

// Each cloud stays until the stage at which it clears.
const CLOUDS = [
  { x: 188, y: 52, scale: 1.15, until: 1 },
  { x: 348, y: 84, scale: 0.9, until: 1 },
  { x: 18, y: 214, scale: 0.95, until: 2 },
  { x: 300, y: 112, scale: 1.25, until: 2 },
  { x: 286, y: 130, scale: 0.95, until: 3 },
  { x: 356, y: 196, scale: 0.75, until: 4 },
  { x: 62, y: 122, scale: 0.95, until: 6 },
];

const lightOf = (stage, isNight) => {
  const color = isNight ? paints.butter : paints.yellow;
  return placed({ x: 326, y: 100, opacity: Math.min(1, 0.4 + stage * 0.2) }, [
    filled(circle(0, 0, 38), color, isNight ? 0.12 : 0.3),
    filled(circle(0, 0, 26), color),
    ...(stage >= 4 && !isNight
      ? [stroked(raysPath(12, 44, 52), color, 4)]
      : []),
  ]);
};

const starsOf = stage =>
  filled(
    range(stage * stage * 2)
      .map(n =>
        star(
          (n * 149 + 110) % 390,
          ((n * n * 37 + 60) % 250) + 8,
          2.5 + (n % 3),
          4,
        ),
      )
      .join(''),
    inks.cream,
    0.85,
  );

export const skyGradient = (stage, scheme) => COLORS[scheme][stage].slice(0, 2);

export const skyShapes = (stage, scheme) => {
  const isNight = scheme === 'dark';
  const cloud = [filled(CLOUD, COLORS[scheme][stage][2])];
  return [
    ...(stage > 0 && isNight ? [starsOf(stage)] : []),
    ...(stage > 0 ? [lightOf(stage, isNight)] : []),
    ...CLOUDS.filter(({ until }) => stage < until).map(at => placed(at, cloud)),
  ];
};

import { paints } from '../drawing/paints';
import { circle, ellipse, pointAround, polygon } from '../drawing/paths';
import { filled, stroked } from '../drawing/shapes';
import { range } from '../utils/numbers';
import { SHINE, shineOf } from './light';

// The sun is low at either end of the day.
const ORBS = {
  dawn: { at: [338, 140], color: '#FFDF8E' },
  day: { at: [338, 118], color: paints.yellow },
  dusk: { at: [338, 140], color: '#FF9A62' },
  night: { at: [338, 118], color: paints.butter },
};

export const orbShapes = (stage, scheme, ambience) => {
  const { hour, festival } = ambience;
  const isFullMoon = festival === 'tsukimi' && ['dusk', 'night'].includes(hour);
  const { at, color } = ORBS[hour];
  const [x, y] = at;
  const halo = [40, 31].map(radius =>
    filled(circle(x, y, radius), SHINE[hour], shineOf(scheme, ambience)),
  );
  if (isFullMoon) {
    const rabbit = [
      [3, 7, 10, 8],
      [-6, -2, 6, 5],
      [-4, -11, 2.2, 7, 12],
      [2, -9, 2.2, 7, 42],
      [13, 10, 3, 3],
    ];
    return [
      ...halo,
      filled(circle(x, y, 25), paints.butter),
      filled(
        rabbit
          .map(([dx, dy, ...form]) => ellipse(x + dx, y + dy, ...form))
          .join(''),
        '#F0D284',
      ),
    ];
  }
  if (hour === 'night') {
    return [
      ...halo,
      filled(
        `M${x + 1} ${y - 21}a21 21 0 1 1-20 30a18.5 18.5 0 0 0 20-30Z`,
        color,
      ),
    ];
  }
  const rays = range(12).map(
    n => `M${pointAround(x, y, 29, n * 30)}L${pointAround(x, y, 35, n * 30)}`,
  );
  return [
    ...halo,
    filled(circle(x, y, 22), color),
    ...(stage >= 4 && hour === 'day'
      ? [stroked(rays.join(''), color, 3.5)]
      : []),
  ];
};

// Layers of rays, each ray between two bearings from the sun.
const SHAFT = [
  [[160, 252]],
  [
    [167, 181],
    [188, 222],
    [229, 244],
  ],
  [
    [193, 203],
    [208, 216],
  ],
];

export const shaftShapes = (scheme, ambience) => {
  const { at } = ORBS[ambience.hour];
  const rayPath = bearings =>
    polygon([at, ...bearings.map(bearing => pointAround(...at, 600, bearing))]);
  return SHAFT.map(rays =>
    filled(
      rays.map(rayPath).join(''),
      SHINE[ambience.hour],
      shineOf(scheme, ambience),
    ),
  );
};

import { inks } from '../constants/tokens';
import { matrixAt } from '../drawing/matrices';
import { circle, dots } from '../drawing/paths';
import { outlined } from '../drawing/shapes';
import { clamp, sinDeg } from '../utils/numbers';

/* Weather is a few small, still flurries that drift. Lengths are in points. */

export const FLURRY_BOX = [-40, -40, 80, 80];
export const FLURRY_COUNT = 5;
export const WEATHER_LOOP_SEC = 120;

const FALL = 260;

const FLURRIES = {
  snow: () =>
    outlined(
      circle(-28, -16, 3.2) +
        circle(24, -26, 2.2) +
        circle(8, 30, 2.8) +
        circle(2, -2, 1.7),
      inks.white,
      0.7,
      '#C3D2E8',
    ),
  petals: () =>
    outlined(
      'M-30-14q-2-9 5-11l1 3l3-1q1 8-9 9ZM20 22q7-6 12 0l-3 2l1 3q-7 2-10-5Z',
      '#FFD9E3',
      0.8,
      '#F2A0B8',
    ),
  leaves: () =>
    outlined(
      'M-32-12q-1-12 12-13q1 12-12 13l-2 2l8-9M18 22q8-7 15 2q-9 6-15-2h-3l10 1',
      '#F29A52',
      0.9,
      '#BF5F3A',
    ),
  fireflies: () =>
    outlined(
      dots(2, [
        [-24, -14],
        [22, 20],
      ]),
      '#F6FFB0',
      7,
      '#E4FF7A44',
    ),
};

export const flurryShapes = weather => [FLURRIES[weather]()];

/** How far down its fall flurry `n` is. Each falls a whole number of times a loop. */
const fallenAt = (n, loop) => {
  'worklet';
  return (loop * (7 + (n % 3)) + n * 0.382 + 0.2) % 1;
};

export const flurryMatrix = (weather, n, loop) => {
  'worklet';
  const fallen = fallenAt(n, loop);
  const sway = sinDeg(fallen * 540 + n * 70);
  const y = FALL * (weather === 'fireflies' ? 1 - fallen / 2 : fallen);
  const scale = n < FLURRY_COUNT ? 0.8 : 1;
  return matrixAt([sway * 14, y], n * 67 + sway * 28, scale, scale);
};

export const flurryOpacity = (n, loop) => {
  'worklet';
  return clamp(sinDeg(fallenAt(n, loop) * 180) * 3, 0, 1);
};

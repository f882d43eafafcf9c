'worklet';

import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import {
  circle,
  ellipse,
  NO_PATH,
  pointAround,
  polyline,
} from '../drawing/paths';
import { easeInOut, range, shareOf } from '../utils/numbers';

export const BURST_SEC = 3;

const CENTRE_Y = -135;
const PETALS = ['pink', 'violet', 'green'];

export const haloLayers = [
  { part: 'halo', fill: inks.cream, opacity: 0.35 },
  { part: 'rays', stroke: paints.yellow, strokeWidth: 6 },
];

export const confettiLayers = [
  ...PETALS.map(part => ({ part, fill: paints[part] })),
  { part: 'veil', fill: inks.cream },
];

const outward = (degrees, distance) =>
  pointAround(0, CENTRE_Y, distance, degrees);

const raysPath = (radius, spin) =>
  range(16)
    .map(ray => ray * 22.5 + spin)
    .map(degrees =>
      polyline([outward(degrees, radius * 0.92), outward(degrees, radius)]),
    )
    .join('');

const petalPath = (index, spread, drift) => {
  const degrees = (index % 2 ? 1 : -1) * (22 + ((index * 27) % 88));
  const [x, y] = outward(degrees, (116 + ((index * 19) % 52)) * spread);
  return ellipse(
    x,
    y + drift * 24,
    7 * spread,
    4 * spread,
    index * 50 + drift * 200,
  );
};

/** The burst `seconds` after めぶまる cheers. The veil closes before that moment. */
export const burstAt = (seconds, { confetti, halo, hasVeil }) => {
  const spread = 1 - (1 - shareOf(seconds, 0, 1.1)) ** 3;
  const drift = 1 - (1 - shareOf(seconds, 0, BURST_SEC)) ** 2;
  const veil = hasVeil ? easeInOut(shareOf(Math.abs(seconds), 0.7, 0.2)) : 0;
  const glow = halo * spread;
  const geometry = {
    halo: glow > 1 ? circle(0, CENTRE_Y, glow * 0.84) : NO_PATH,
    rays: glow > 1 ? raysPath(glow, drift * 60) : NO_PATH,
    veil: veil > 0.01 ? circle(0, CENTRE_Y, 165 * veil) : NO_PATH,
  };
  PETALS.forEach((part, color) => {
    const indexes = range(confetti).filter(
      index => index % PETALS.length === color,
    );
    geometry[part] =
      spread > 0.01
        ? indexes.map(index => petalPath(index, spread, drift)).join('')
        : NO_PATH;
  });
  return geometry;
};

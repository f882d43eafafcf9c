'worklet';

import { inks } from '../constants/tokens';
import { matrixAt } from '../drawing/matrices';
import { paints } from '../drawing/paints';
import {
  circle,
  ellipse,
  NO_PATH,
  pointAround,
  polyline,
} from '../drawing/paths';
import { filled, stroked } from '../drawing/shapes';
import { easeInOut, range, shareOf } from '../utils/numbers';

export const BURST_SEC = 3;

const CENTRE_Y = -135;
const PETALS = ['pink', 'violet', 'green'];

const RADIUS = 165;
const DISC_BOX = [-170, -170, 340, 340];

const RAYS = range(16)
  .map(ray =>
    polyline([0.92, 1].map(out => pointAround(0, 0, RADIUS * out, ray * 22.5))),
  )
  .join('');

export const halo = {
  box: DISC_BOX,
  shapes: [
    filled(circle(0, 0, RADIUS * 0.84), inks.cream, 0.35),
    stroked(RAYS, paints.yellow, 6),
  ],
};

export const veil = {
  box: DISC_BOX,
  shapes: [filled(circle(0, 0, RADIUS), inks.cream)],
};

export const CONFETTI_BOX = [-176, -300, 352, 260];

export const confettiLayers = PETALS.map(part => ({
  part,
  fill: paints[part],
}));

const outward = (degrees, distance) =>
  pointAround(0, CENTRE_Y, distance, degrees);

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
export const burstAt = (seconds, { confetti, glow, hasVeil }) => {
  const spread = 1 - (1 - shareOf(seconds, 0, 1.1)) ** 3;
  const drift = 1 - (1 - shareOf(seconds, 0, BURST_SEC)) ** 2;
  const cover = hasVeil ? easeInOut(shareOf(Math.abs(seconds), 0.7, 0.2)) : 0;
  const size = glow * spread;
  const geometry = {
    halo: matrixAt([0, CENTRE_Y], drift * 60, size, size),
    veil: matrixAt([0, CENTRE_Y], 0, cover, cover),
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

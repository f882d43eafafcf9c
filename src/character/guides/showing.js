'worklet';

import { matrixAt } from '../../drawing/matrices';
import { easeInOut, shareOf } from '../../utils/numbers';

const FADE_SEC = 0.15;
const DRIFT_SEC = 1.2;

const spanAt = ({ spans }, seconds) =>
  spans.find(span => seconds < span[1]) ?? spans[0];

export const opacityAt = (timing, seconds) => {
  const [fromSec, toSec] = spanAt(timing, seconds);
  const fromEdge = Math.min(seconds - fromSec, toSec - seconds);
  return timing.strength * shareOf(fromEdge, 0, FADE_SEC);
};

/** How much of its drift a guide has still to go. */
export const driftLeftAt = (timing, seconds) =>
  1 - easeInOut(shareOf(seconds - spanAt(timing, seconds)[0], 0, DRIFT_SEC));

export const placeOf = ({ origin, drift }, driftLeft) =>
  matrixAt(
    origin.map((value, axis) => value - drift[axis] * driftLeft),
    0,
    1,
    1,
  );

import { mix, shareOf } from '../utils/numbers';

export const BAND = { low: 70, high: 100 };
export const HOLD_SEC = 15;

export const EYE_LEVEL_SESSION = {
  kind: 'eyeLevel',
  routineId: 'eye-level',
  durationSec: HOLD_SEC,
};

const SMOOTHING_MS = 120;
const STALE_MS = 1000;

// The hint waits this long before it changes, so a tremor cannot flicker it.
const HINT_SETTLE_MS = 350;

/** How much of its look-up pose the character shows, as 0 to 1. */
export const gazeAt = pitch => {
  'worklet';
  return shareOf(pitch, 0, 90);
};

const zoneOf = pitch => {
  // Smoothing only nears a steady reading. Rounding lets it reach 70° or 100°.
  const rounded = Math.round(pitch * 10) / 10;
  if (rounded < BAND.low) {
    return 'low';
  }
  return rounded > BAND.high ? 'high' : 'inside';
};

export const newHold = {
  pitch: 0,
  zone: 'low',
  zoneSinceMs: 0,
  hint: 'low',
  heldMs: 0,
  sampledAtMs: -Infinity,
};

/** Keeps the time held, and counts nothing until samples flow again. */
export const interrupted = hold => ({ ...hold, sampledAtMs: -Infinity });

export const afterSample = (hold, rawPitch, atMs) => {
  const passedMs = atMs - hold.sampledAtMs;
  const weight = 1 - Math.exp(-passedMs / SMOOTHING_MS);
  const pitch = mix(hold.pitch, rawPitch, weight);
  const zone = zoneOf(pitch);
  const zoneSinceMs = zone === hold.zone ? hold.zoneSinceMs : atMs;
  const wasHeld =
    zone === 'inside' && hold.zone === 'inside' && passedMs <= STALE_MS;
  return {
    pitch,
    zone,
    zoneSinceMs,
    hint: atMs - zoneSinceMs >= HINT_SETTLE_MS ? zone : hold.hint,
    heldMs: Math.min(HOLD_SEC * 1000, hold.heldMs + (wasHeld ? passedMs : 0)),
    sampledAtMs: atMs,
  };
};

export const secondsLeftOf = hold => Math.ceil(HOLD_SEC - hold.heldMs / 1000);

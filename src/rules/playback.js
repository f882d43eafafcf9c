export const LEAD_IN_MS = 3000;

const TICKS_PER_SECOND = 2;

// After a longer freeze the user has missed the demonstration, so it waits.
const FREEZE_MS = 2000;

/** Routine time is negative during the lead-in. */
export const newPlayback = (durationSec, leadInMs = LEAD_IN_MS) => ({
  status: 'waiting',
  elapsedMs: 0 - leadInMs,
  totalMs: durationSec * 1000,
  playedFromMs: null,
  readAtMs: null,
});

const advanced = (playback, atMs) => {
  const passedMs = atMs - playback.readAtMs;
  if (passedMs > FREEZE_MS) {
    return { ...playback, status: 'paused' };
  }
  const elapsedMs = Math.min(playback.totalMs, playback.elapsedMs + passedMs);
  const status = elapsedMs === playback.totalMs ? 'finished' : 'playing';
  return { ...playback, status, elapsedMs, readAtMs: atMs };
};

const playing = (playback, atMs) => ({
  ...playback,
  status: 'playing',
  playedFromMs: playback.elapsedMs,
  readAtMs: atMs,
});

// Pausing never finishes a session, so Stop cannot record one.
const paused = (playback, atMs) => ({
  ...advanced(playback, atMs),
  status: 'paused',
});

const transitions = {
  waiting: { start: playing },
  playing: { tick: advanced, pause: paused },
  paused: { resume: playing },
  finished: {},
};

/** A reducer. An event is { type, atMs }, read from a monotonic clock. */
export const nextPlayback = (playback, { type, atMs }) =>
  transitions[playback.status][type]?.(playback, atMs) ?? playback;

/**
 * Ticks aim at a grid of routine time, so a late one does not delay the next,
 * and also at each of `marksMs`, where something on screen changes.
 */
export const msUntilTick = ({ elapsedMs, readAtMs }, nowMs, marksMs = []) => {
  const tick = Math.floor((elapsedMs * TICKS_PER_SECOND) / 1000) + 1;
  const nextMs = Math.min(
    (tick * 1000) / TICKS_PER_SECOND,
    marksMs.find(markMs => markMs > elapsedMs) ?? Infinity,
  );
  return Math.max(0, Math.ceil(readAtMs + nextMs - elapsedMs - nowMs));
};

/** Which step is on show at `elapsedMs`, and how many have ended. */
export const positionIn = (steps, elapsedMs) => {
  let endMs = 0;
  for (const [index, step] of steps.entries()) {
    endMs += step.durationSec * 1000;
    if (elapsedMs < endMs) {
      return { index, ended: index, leftMs: endMs - Math.max(0, elapsedMs) };
    }
  }
  return { index: steps.length - 1, ended: steps.length, leftMs: 0 };
};

import { nativePhone } from './nativePhone';

// Hermes keeps the zone it started in, so the phone is asked each time.
const at = epochMs => ({
  epochMs,
  utcOffsetMin:
    nativePhone?.utcOffsetMinutes(epochMs) ??
    -new Date(epochMs).getTimezoneOffset(),
});

export const clock = {
  at,
  now: () => at(Date.now()),
  monotonicMs: () => performance.now(),
};

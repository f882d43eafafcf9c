'worklet';

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const mix = (from, to, share) => from + (to - from) * share;

/** How far `value` has come from `from` toward `to`, as 0 to 1. */
export const shareOf = (value, from, to) =>
  clamp((value - from) / (to - from), 0, 1);

export const easeInOut = share => (1 - Math.cos(Math.PI * share)) / 2;

export const sinDeg = degrees => Math.sin((degrees * Math.PI) / 180);

export const cosDeg = degrees => Math.cos((degrees * Math.PI) / 180);

export const angleOf = (across, along) =>
  (Math.atan2(across, along) * 180) / Math.PI;

export const sum = values => values.reduce((total, value) => total + value, 0);

export const range = length => Array.from({ length }, (_, index) => index);

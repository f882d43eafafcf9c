/*
 * Each step takes records of the format before it to the format that it is
 * listed under: (records, { clock, sessions }) => records. `sessions` is the
 * whole history, oldest first. A step changes no session row and writes
 * nothing, so it can run again after a crash.
 */
const STEPS = {};

export const FORMAT_VERSION = Math.max(1, ...Object.keys(STEPS).map(Number));

export const isNewerFormat = version => version > FORMAT_VERSION;

/** The `records` of any earlier `version`, in today's format. */
export const migrate = ({ version, records }, context, steps = STEPS) =>
  Object.entries(steps)
    .filter(([reached]) => Number(reached) > version)
    .reduce((older, [, step]) => step(older, context), records);

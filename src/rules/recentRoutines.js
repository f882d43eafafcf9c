import { categoryById, routineById } from '../content/routines';

const KEPT = 3;

/** The routines last chosen from the areas, newest first, after one more session. */
export const withRecentRoutine = (ids, { routineId }) =>
  categoryById(routineById(routineId)?.category)
    ? [...new Set([routineId, ...ids])].slice(0, KEPT)
    : ids;

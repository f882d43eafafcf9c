import { findables, monthsOf } from '../../content/finds';
import { partsOf } from '../../utils/calendar';
import { microSeasonOn } from './almanac';

// A visitor's first meeting is half hidden, so the second makes the silhouette.
const PLAINEST_MEETING = 1;

const stepsAhead = (from, to, round) => (to - from + round) % round;

const waitFor = (find, today) =>
  find.kind === 'microSeason'
    ? stepsAhead(microSeasonOn(today).id, find.id, findables.microSeason.length)
    : Math.min(
        ...monthsOf(find).map(month =>
          stepsAhead(partsOf(today)[1], month, 12),
        ),
      );

/** A find with its `dates`, none until it is found, and its latest meeting. */
export const entryOf = (finds, { kind, id }) => {
  const dates = finds[kind][id] ?? [];
  const isFound = dates.length > 0;
  const meeting = isFound ? dates.length - 1 : PLAINEST_MEETING;
  return { kind, id, meeting, dates, isFound };
};

/** Every entry of a kind: those found, newest first, then the rest, soonest first. */
export const albumOf = (finds, kind, today) => {
  const entries = findables[kind].map(({ id }) => entryOf(finds, { kind, id }));
  return [
    ...entries
      .filter(entry => entry.isFound)
      .sort((one, other) => (one.dates[0] < other.dates[0] ? 1 : -1)),
    ...entries
      .filter(entry => !entry.isFound)
      .sort((one, other) => waitFor(one, today) - waitFor(other, today)),
  ];
};

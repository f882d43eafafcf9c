import { flowerOn, microSeasonOn } from './almanac';
import { visitorDue } from './visits';

export const RECENT_DATES_KEPT = 10;

/**
 * Each kind maps an id to its dates: one for each meeting with a visitor, and
 * the first alone for the others. `recentDates` are of care, newest first.
 */
export const noFinds = {
  visitor: {},
  flower: {},
  microSeason: {},
  recentDates: [],
};

/** What is new on `date`, which has had no care yet. */
export const findsOn = (finds, date) => {
  const visit = visitorDue(finds, date);
  const firsts = [
    { kind: 'flower', id: flowerOn(date).id },
    { kind: 'microSeason', id: microSeasonOn(date).id },
  ].filter(({ kind, id }) => !(id in finds[kind]));
  return visit
    ? [
        { kind: 'visitor', id: visit.visitor.id, meeting: visit.meeting },
        ...firsts,
      ]
    : firsts;
};

export const withDayOfCare = (finds, date) =>
  findsOn(finds, date).reduce(
    (grown, { kind, id }) => ({
      ...grown,
      [kind]: { ...grown[kind], [id]: [...(grown[kind][id] ?? []), date] },
    }),
    {
      ...finds,
      recentDates: [date, ...finds.recentDates].slice(0, RECENT_DATES_KEPT),
    },
  );

/** What a history of sessions has earned. */
export const findsAfter = sessions =>
  [...new Set(sessions.map(session => session.localDate))].reduce(
    withDayOfCare,
    noFinds,
  );

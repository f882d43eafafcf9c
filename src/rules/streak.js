import { addDays, daysBetween } from '../utils/calendar';

/*
 * A run is { days, lastDate }. A jump of the clock looks just like a break, so
 * a run that a session displaces is kept in case the clock comes back to it.
 * A kept run also counts the dates of care since, as `datesSince`.
 */

const WELCOME_GAP_DAYS = 3;

// Travel can put the last care this far ahead. Further is a wrong clock.
const TRAVEL_DAYS = 2;

// After more dates of care than this, a break is taken to have been real.
const MOST_WRONG_DATES = 14;

const NEWEST_RUNS_KEPT = 2;

const daysSince = ({ lastDate }, today) =>
  lastDate === null ? Infinity : daysBetween(lastDate, today);

const coversToday = (run, today) =>
  daysSince(run, today) <= 0 && daysSince(run, today) >= -TRAVEL_DAYS;

const reachesToday = (run, today) =>
  coversToday(run, today) || daysSince(run, today) === 1;

const storedRun = progress => ({
  days: progress.currentStreak,
  lastDate: progress.lastCareDate,
});

const withCare = (run, today) => ({
  days: run.days + (daysSince(run, today) > 0 ? 1 : 0),
  lastDate: coversToday(run, today) ? run.lastDate : today,
});

/** Care on a wrong clock stands in for the days that `kept` seems to have missed. */
const bridged = (kept, today) => {
  const missed = daysSince(kept, today) - 1;
  const { days, lastDate, datesSince } = kept;
  return missed > 0 && missed <= datesSince && datesSince <= MOST_WRONG_DATES
    ? { days: days + missed, lastDate: addDays(lastDate, missed) }
    : kept;
};

/**
 * The run that is shown today, and that today's care would go on from. If it is
 * a kept run taken up again, `kept` says which.
 */
export const runOn = (progress, today) => {
  const stored = storedRun(progress);
  const isLonger = (run, other) =>
    withCare(run, today).days > withCare(other, today).days;
  // Both widgets age a run in this same way while the app is closed.
  const aged = daysSince(stored, today) <= 1 ? stored : { ...stored, days: 0 };
  return progress.keptRuns
    .map(kept => ({
      ...(coversToday(stored, today) ? kept : bridged(kept, today)),
      kept,
    }))
    .filter(run => reachesToday(run, today))
    .reduce((best, run) => (isLonger(run, best) ? run : best), aged);
};

export const isInStreak = (progress, today) =>
  daysSince(runOn(progress, today), today) <= 0;

const newestAndLongest = runs => [
  ...runs.slice(0, NEWEST_RUNS_KEPT),
  ...runs
    .slice(NEWEST_RUNS_KEPT)
    .sort((one, other) => other.days - one.days)
    .slice(0, 1),
];

export const streakAfterSession = (progress, today) => {
  const stored = storedRun(progress);
  const shown = runOn(progress, today);
  const run = withCare(shown, today);
  const moved = daysSince(stored, run.lastDate);
  const isDisplaced = stored.lastDate !== null && (moved < 0 || moved > 1);
  const keptRuns = newestAndLongest([
    ...(isDisplaced ? [{ ...stored, datesSince: 0 }] : []),
    ...progress.keptRuns.filter(kept => kept !== shown.kept),
  ]);
  return {
    currentStreak: run.days,
    longestStreak: Math.max(progress.longestStreak, run.days),
    lastCareDate: run.lastDate,
    keptRuns: keptRuns.map(kept => ({
      ...kept,
      datesSince: kept.datesSince + (moved === 0 ? 0 : 1),
    })),
  };
};

export const isWelcomeDue = (progress, today) =>
  progress.lastCareDate !== null &&
  progress.welcomeShownForDate !== today &&
  daysSince(runOn(progress, today), today) >= WELCOME_GAP_DAYS;

import { findsAfter } from '../../rules/finds/collection';
import { withRecentRoutine } from '../../rules/recentRoutines';
import { offsetsOf } from '../../rules/sessionTime';
import { stampOf } from '../../utils/calendar';

// Format 1 showed its instants in the phone's zone. This fixes them in it.
const toFormatTwo = (records, { clock, sessions }) => ({
  ...records,
  progress: { ...records.progress, keptRuns: [] },
  settings: {
    ...records.settings,
    careQuiets: true,
    remindersBlocked: false,
    offerDue: false,
    voiceOn: false,
    restedMoves: [],
  },
  tallies: {
    ...records.tallies,
    recentRoutines: sessions.reduce(withRecentRoutine, []),
  },
  earnedBadges: Object.fromEntries(
    Object.entries(records.earnedBadges).map(([id, seconds]) => [
      id,
      Number.isInteger(seconds) && stampOf(clock.at(seconds * 1000)),
    ]),
  ),
  finds: findsAfter(sessions),
  pastOffsets: offsetsOf(sessions, clock.at),
});

/*
 * Each step takes records of the format before it to the format that it is
 * listed under: (records, { clock, sessions }) => records. `sessions` is the
 * whole history, oldest first. A step changes no session row and writes
 * nothing, so it can run again after a crash.
 */
const STEPS = { 2: toFormatTwo };

export const FORMAT_VERSION = Math.max(...Object.keys(STEPS).map(Number));

export const isNewerFormat = version => version > FORMAT_VERSION;

/** The `records` of any earlier `version`, in today's format. */
export const migrate = ({ version, records }, context, steps = STEPS) =>
  Object.entries(steps)
    .filter(([reached]) => Number(reached) > version)
    .reduce((older, [, step]) => step(older, context), records);

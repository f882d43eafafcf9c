import { noFinds } from './finds/collection';
import { EVERY_WEEKDAY } from './reminderTimes';

/** Everything that the rules know about a user, as it is at first launch. */
export const freshRecords = {
  progress: {
    xp: 0,
    level: 1,
    coins: 0,
    currentStreak: 0,
    longestStreak: 0,
    lastCareDate: null,
    keptRuns: [],
    totalSessions: 0,
    welcomeShownForDate: null,
  },
  settings: {
    safetyAcknowledged: false,
    remindersOn: false,
    remindersPerDay: 1,
    windowStart: '09:00',
    windowEnd: '18:00',
    reminderWeekdays: EVERY_WEEKDAY,
    careQuiets: true,
    remindersBlocked: false,
    offerDue: false,
    hapticsOn: true,
    voiceOn: false,
    restedMoves: [],
  },
  ownedItems: {},
  outfit: { color: null, scarf: null, glasses: null },
  earnedBadges: {},
  finds: noFinds,
  tallies: {
    firstCareDate: null,
    latestCareDate: null,
    careDays: 0,
    careSeconds: 0,
    eyeLevelCount: 0,
    categoriesTried: [],
    recentRoutines: [],
  },
  recentDays: [],
  unloggedSessions: [],
  pastOffsets: [],
};

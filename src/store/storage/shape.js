import {
  array,
  boolean,
  enums,
  integer,
  is,
  min,
  nonempty,
  nullable,
  optional,
  pattern,
  record,
  refine,
  size,
  string,
  tuple,
  type,
} from 'superstruct';

const onCalendar = form =>
  refine(
    pattern(string(), form),
    'on the calendar',
    text => !Number.isNaN(Date.parse(text)),
  );

const id = nonempty(string());
const count = min(integer(), 0);
const epochSeconds = integer();
const date = onCalendar(/^\d{4}-\d\d-\d\d$/);
const instant = onCalendar(/^\d{4}-\d\d-\d\dT/);
const time = pattern(string(), /^([01]\d|2[0-3]):[0-5]\d$/);
const datesById = most => record(id, size(array(date), 1, most));

// Rows are never migrated, so a field that format 1 lacks must be optional.
const session = type({
  id,
  routineId: id,
  startedAt: instant,
  completedAt: instant,
  localDate: date,
  localTime: optional(pattern(string(), /^([01]\d|2[0-4]):[0-5]\d$/)),
  kind: enums(['routine', 'eyeLevel']),
  xpGained: count,
  coinsGained: count,
});

const records = type({
  progress: type({
    xp: count,
    level: min(integer(), 1),
    coins: count,
    currentStreak: count,
    longestStreak: count,
    lastCareDate: nullable(date),
    keptRuns: array(type({ days: count, lastDate: date, datesSince: count })),
    totalSessions: count,
    welcomeShownForDate: nullable(date),
  }),
  settings: type({
    safetyAcknowledged: boolean(),
    remindersOn: boolean(),
    remindersPerDay: min(integer(), 1),
    windowStart: time,
    windowEnd: time,
    reminderWeekdays: array(size(integer(), 0, 6)),
    hapticsOn: boolean(),
    voiceOn: boolean(),
    restedMoves: array(id),
  }),
  ownedItems: record(id, epochSeconds),
  outfit: type({
    color: nullable(id),
    scarf: nullable(id),
    glasses: nullable(id),
  }),
  earnedBadges: record(id, tuple([epochSeconds, size(integer(), -2, 1)])),
  finds: type({
    visitor: datesById(3),
    flower: datesById(1),
    microSeason: datesById(1),
    recentDates: array(date),
  }),
  tallies: type({
    firstCareDate: nullable(date),
    latestCareDate: nullable(date),
    careDays: count,
    careSeconds: count,
    eyeLevelCount: count,
    categoriesTried: array(id),
    recentRoutines: array(id),
  }),
  recentDays: array(
    type({ date, xp: count, coins: count, eyeLevelCount: count }),
  ),
  unloggedSessions: array(session),
  pastOffsets: array(tuple([epochSeconds, size(integer(), -1440, 1440)])),
});

/** Whether `value` has every field of today's format, each of the right kind. */
export const isRecords = value => is(value, records);

export const isSession = value => is(value, session);

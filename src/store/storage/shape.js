import {
  array,
  boolean,
  define,
  enums,
  integer,
  is,
  min,
  nonempty,
  nullable,
  object,
  optional,
  pattern,
  record,
  refine,
  size,
  string,
  tuple,
  type,
} from 'superstruct';
import { RECENT_DATES_KEPT } from '../../rules/finds/collection';
import { levelAt, MAX_LEVEL } from '../../rules/growth';
import { planReminders, REMINDER_COUNTS } from '../../rules/reminderTimes';
import { addDays, addMonths, monthOf } from '../../utils/calendar';
import { isDistinct } from '../../utils/lists';
import { FILLER_KEY } from './files';

// The months of the history: from a clock reset west of Greenwich to the end of 2100.
export const FIRST_MONTH = '1969-12';
export const MONTH_COUNT = 1 + 131 * 12;
const LAST_MONTH = addMonths(FIRST_MONTH, MONTH_COUNT - 1);

const [EARLIEST_MS, LATEST_MS] = [Date.UTC(1969, 0), Date.UTC(3000, 0)];
const LARGEST_COUNT = 999_999_999;

const isInEra = epochMs => epochMs >= EARLIEST_MS && epochMs < LATEST_MS;

const isInHistory = date =>
  monthOf(date) >= FIRST_MONTH && monthOf(date) <= LAST_MONTH;

// An id becomes a key, of an object or of a month's file.
const isSafeKey = text =>
  /^[\w.:-]{1,64}$/.test(text) && !(text in {}) && text !== FILLER_KEY;

const isLevelEarned = ({ level, xp }) =>
  level >= levelAt(xp) && level <= MAX_LEVEL;

const isPlannable = settings =>
  REMINDER_COUNTS.includes(settings.remindersPerDay) &&
  !planReminders(settings).problem;

const isSpanInOrder = ({ firstCareDate: first, latestCareDate: latest }) =>
  first && latest ? first <= latest : first === latest;

// One check, since superstruct is slow to nest them and the finds hold hundreds of dates.
const onCalendar = form =>
  define(
    'on the calendar',
    text =>
      typeof text === 'string' &&
      form.test(text) &&
      !Number.isNaN(Date.parse(text)),
  );

/** Today's format. `fields` makes a struct of fields, and `limited` adds a limit to one. */
const checksWith = (fields, limited) => {
  const id = limited(nonempty(string()), isSafeKey);
  const count = limited(min(integer(), 0), value => value <= LARGEST_COUNT);
  const epochSeconds = limited(integer(), seconds => isInEra(seconds * 1000));
  const date = limited(
    onCalendar(/^\d{4}-\d\d-\d\d$/),
    text => isInEra(Date.parse(text)) && addDays(text, 0) === text,
  );
  const instant = limited(
    onCalendar(/^\d{4}-\d\d-\d\dT/),
    text => /^[\dTZ:.+-]{1,29}$/.test(text) && isInEra(Date.parse(text)),
  );
  const time = pattern(string(), /^([01]\d|2[0-3]):[0-5]\d$/);
  const setOf = item => limited(array(item), isDistinct);
  const upTo = (most, item) => limited(array(item), all => all.length <= most);
  const datesById = most => record(id, size(array(date), 1, most));

  // Rows are never migrated, so a field that format 1 lacks must be optional.
  const session = fields({
    id,
    routineId: id,
    startedAt: instant,
    completedAt: instant,
    localDate: limited(date, isInHistory),
    localTime: optional(pattern(string(), /^([01]\d|2[0-4]):[0-5]\d$/)),
    kind: enums(['routine', 'eyeLevel']),
    xpGained: count,
    coinsGained: count,
  });

  const progress = fields({
    xp: count,
    level: min(integer(), 1),
    coins: count,
    currentStreak: count,
    longestStreak: count,
    lastCareDate: nullable(date),
    keptRuns: array(fields({ days: count, lastDate: date, datesSince: count })),
    totalSessions: count,
    welcomeShownForDate: nullable(date),
  });

  const settings = fields({
    safetyAcknowledged: boolean(),
    remindersOn: boolean(),
    remindersPerDay: min(integer(), 1),
    windowStart: time,
    windowEnd: time,
    reminderWeekdays: setOf(size(integer(), 0, 6)),
    careQuiets: boolean(),
    remindersBlocked: boolean(),
    offerDue: boolean(),
    hapticsOn: boolean(),
    voiceOn: boolean(),
    restedMoves: setOf(id),
  });

  const tallies = fields({
    firstCareDate: nullable(date),
    latestCareDate: nullable(date),
    careDays: count,
    careSeconds: count,
    eyeLevelCount: count,
    categoriesTried: setOf(id),
    recentRoutines: setOf(id),
  });

  const records = fields({
    progress: limited(progress, isLevelEarned),
    settings: limited(settings, isPlannable),
    ownedItems: record(id, epochSeconds),
    outfit: fields({
      color: nullable(id),
      scarf: nullable(id),
      glasses: nullable(id),
    }),
    earnedBadges: record(id, tuple([epochSeconds, size(integer(), -2, 1)])),
    finds: fields({
      visitor: datesById(3),
      flower: datesById(1),
      microSeason: datesById(1),
      recentDates: upTo(RECENT_DATES_KEPT, date),
    }),
    tallies: limited(tallies, isSpanInOrder),
    recentDays: array(
      fields({ date, xp: count, coins: count, eyeLevelCount: count }),
    ),
    unloggedSessions: array(session),
    // No zone has changed its offset more than four times a year.
    pastOffsets: upTo(
      MONTH_COUNT / 3,
      tuple([epochSeconds, size(integer(), -1440, 1440)]),
    ),
  });

  return {
    isRecords: value => is(value, records),
    isSession: value => is(value, session),
  };
};

/**
 * Whether a value has every field, each of the right kind. No more is asked of
 * what the app stored itself, since a refusal would lock its user out.
 */
export const { isRecords, isSession } = checksWith(type, struct => struct);

/** For what comes from outside: no other field, and each within its limits. */
export const strictly = checksWith(object, (struct, test) =>
  refine(struct, 'within its limits', test),
);

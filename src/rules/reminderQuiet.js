import {
  dateOf,
  epochMsAt,
  minutesIntoDay,
  msUntilMidnight,
  weekdayOf,
} from '../utils/calendar';
import { totalsOn } from './dayTotals';
import { isQuietAt, planReminders } from './reminderTimes';

const BREAK_MS = 60 * 60_000;

/**
 * Care answers the day's only reminder, or those of the next hour if there are
 * several. This is the instant up to which none should come, or 0.
 */
export const quietUntilMs = (records, now) => {
  const { careQuiets, remindersPerDay } = records.settings;
  if (!careQuiets) {
    return 0;
  }
  if (remindersPerDay === 1) {
    const isDone = totalsOn(records, dateOf(now));
    return isDone ? now.epochMs + msUntilMidnight(now) : 0;
  }
  const caredAtMs = Date.parse(records.unloggedSessions.at(-1)?.completedAt);
  // Care that a fast clock dated ahead quiets nothing.
  return caredAtMs <= now.epochMs ? caredAtMs + BREAK_MS : 0;
};

/**
 * Whether the day's reminder number `slot`, arriving now, should be heard. It may
 * be late, or after a change of zone early, on the wrong day or at night.
 */
export const isReminderDue = (records, slot, now) => {
  const { settings } = records;
  const time = planReminders(settings).times?.[slot];
  if (!settings.remindersOn || !time || isQuietAt(minutesIntoDay(now))) {
    return false;
  }
  const dueAtMs = epochMsAt(dateOf(now), time, now.utcOffsetMin);
  return (
    settings.reminderWeekdays.includes(weekdayOf(dateOf(now))) &&
    dueAtMs <= now.epochMs &&
    dueAtMs > quietUntilMs(records, now)
  );
};

import { minutesOf, timeOf } from '../utils/calendar';
import { clamp, range } from '../utils/numbers';

export const REMINDER_COUNTS = [1, 3, 5];
export const EVERY_WEEKDAY = range(7);

const DAY_STARTS = minutesOf('07:00');
const DAY_ENDS = minutesOf('22:00');
const SHORTEST_WINDOW_MIN = 60;

export const isQuietAt = minutes => minutes < DAY_STARTS || minutes >= DAY_ENDS;

/**
 * The window clipped to daytime and the times inside it, or { problem }:
 * 'backwards', 'short', 'night' or 'noDays'.
 */
export const planReminders = settings => {
  const asked = [settings.windowStart, settings.windowEnd].map(minutesOf);
  const [start, end] = asked.map(edge => clamp(edge, DAY_STARTS, DAY_ENDS));
  const isClipped = start !== asked[0] || end !== asked[1];

  if (!(asked[1] > asked[0])) {
    return { problem: 'backwards' };
  }
  if (end - start < SHORTEST_WINDOW_MIN) {
    return { problem: isClipped ? 'night' : 'short' };
  }
  if (settings.reminderWeekdays.length === 0) {
    return { problem: 'noDays' };
  }

  const count = settings.remindersPerDay;
  return {
    isClipped,
    window: { windowStart: timeOf(start), windowEnd: timeOf(end) },
    times: range(count).map(index =>
      timeOf(start + Math.floor(((index + 0.5) * (end - start)) / count)),
    ),
  };
};

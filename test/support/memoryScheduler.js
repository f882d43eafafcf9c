import { remindersAhead } from '../../src/rules/reminderAlarms';
import { EVERY_WEEKDAY } from '../../src/rules/reminderTimes';
import { DAY_MS } from '../../src/utils/calendar';

const NO_PLAN = { times: [], weekdays: [], quietUntilMs: 0 };

/** A ReminderScheduler that keeps its plan in memory. Set `answer` to deny. */
export const createMemoryScheduler = () => {
  const scheduler = {
    ...NO_PLAN,
    answer: 'granted',
    requestPermission: async () => scheduler.answer,
    getPermission: async () => scheduler.answer,
    schedule: async (times, weekdays = EVERY_WEEKDAY, quietUntilMs = 0) => {
      Object.assign(scheduler, { times, weekdays, quietUntilMs });
    },
    cancelAll: async () => {
      Object.assign(scheduler, NO_PLAN);
    },
    // It delivers nothing, so nothing is ever on show.
    clearShown: async () => {},

    /** What would come in the next `days`, as 'YYYY-MM-DD HH:mm'. */
    upcoming: (days, clock) =>
      remindersAhead(scheduler, days, clock.now(), clock.at)
        .filter(({ atMs }) => atMs > scheduler.quietUntilMs)
        .filter(({ atMs }) => atMs <= clock.now().epochMs + days * DAY_MS)
        .map(({ date, time }) => `${date} ${time}`),
  };
  return scheduler;
};

import { EVERY_WEEKDAY } from '../../src/rules/reminderTimes';

/** A ReminderScheduler that keeps its plan in memory. Set `answer` to deny. */
export const createMemoryScheduler = () => {
  const scheduler = {
    answer: 'granted',
    times: [],
    weekdays: [],
    requestPermission: async () => scheduler.answer,
    getPermission: async () => scheduler.answer,
    schedule: async (times, weekdays = EVERY_WEEKDAY) => {
      Object.assign(scheduler, {
        times: [...scheduler.times, ...times],
        weekdays,
      });
    },
    cancelAll: async () => {
      Object.assign(scheduler, { times: [], weekdays: [] });
    },
  };
  return scheduler;
};

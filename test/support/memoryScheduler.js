/** A ReminderScheduler that keeps its plan in memory. Set `answer` to deny. */
export const createMemoryScheduler = () => {
  const scheduler = {
    answer: 'granted',
    times: [],
    weekdays: [],
    requestPermission: async () => scheduler.answer,
    getPermission: async () => scheduler.answer,
    schedule: async (times, weekdays = [0, 1, 2, 3, 4, 5, 6]) => {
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

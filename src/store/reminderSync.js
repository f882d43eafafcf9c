import { planReminders } from '../rules/reminderTimes';

/**
 * Makes a function that brings the phone's reminders into line with the saved
 * settings. Runs queue up and read the settings late, so the last plan wins.
 */
export const createReminderSync = ({ device, get, set, amend }) => {
  const { reminders } = device;
  const settings = () => get().records.settings;
  let queue = Promise.resolve();

  const run = async () => {
    if (!get().isLoaded) {
      return;
    }
    if ((await reminders.getPermission()) === 'granted') {
      set({ reminderTrouble: null });
    } else if (settings().remindersOn) {
      amend('settings', { remindersOn: false });
      set({ reminderTrouble: 'denied' });
    }
    await reminders.cancelAll();
    if (settings().remindersOn) {
      const { times } = planReminders(settings());
      await reminders.schedule(times, settings().reminderWeekdays);
    }
  };

  return () => {
    queue = queue.then(run).catch(() => set({ reminderTrouble: 'refused' }));
    return queue;
  };
};

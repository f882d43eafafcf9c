import { quietUntilMs } from '../rules/reminderQuiet';
import { planReminders } from '../rules/reminderTimes';

const PATIENCE_MS = 5000;

/** Rejects if `call` takes too long, and calls `onLate` should it ever end. */
const inTime = (call, onLate) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error('The phone did not answer.'));
      call.then(onLate, onLate);
    }, PATIENCE_MS);
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });

/**
 * Makes a function that brings the phone's reminders into line with the records.
 * One run goes at a time, and all that is asked for meanwhile shares the next.
 * Only a change of settings (`isChange`) cancels before it schedules.
 */
export const createReminderSync = ({ device, get, set, amend }) => {
  const { reminders, clock } = device;
  const settings = () => get().records.settings;
  let latestRun = Promise.resolve();
  let isRunWaiting = false;
  let hasChange = false;

  // A call that was given up on may have undone a later run's work.
  const ask = call =>
    inTime(call, async () => (await latestRun) && syncReminders());

  const followPermission = async () => {
    const answer = await ask(reminders.getPermission()).catch(() => 'unknown');
    if (answer === 'denied' && settings().remindersOn) {
      amend('settings', { remindersOn: false, remindersBlocked: true });
    } else if (answer === 'granted' && settings().remindersBlocked) {
      amend('settings', { remindersBlocked: false });
    }
  };

  const run = async () => {
    const isChange = hasChange;
    isRunWaiting = hasChange = false;
    if (!get().isLoaded) {
      return;
    }
    if (settings().remindersOn || settings().remindersBlocked) {
      await followPermission();
    }
    if (isChange || !settings().remindersOn) {
      await ask(reminders.cancelAll());
    }
    if (settings().remindersOn) {
      await ask(
        reminders.schedule(
          planReminders(settings()).times,
          settings().reminderWeekdays,
          quietUntilMs(get().records, clock.now()),
        ),
      );
    }
  };

  const handleSuccess = () => {
    if (get().reminderTrouble === 'refused') {
      set({ reminderTrouble: null });
    }
    return true;
  };

  const handleFailure = () => {
    set({ reminderTrouble: get().reminderTrouble ?? 'refused' });
    return false;
  };

  const syncReminders = ({ isChange = false } = {}) => {
    hasChange ||= isChange;
    if (!isRunWaiting) {
      isRunWaiting = true;
      latestRun = latestRun.then(run).then(handleSuccess, handleFailure);
    }
    return latestRun;
  };

  return syncReminders;
};

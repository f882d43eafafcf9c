import { isReminderDue } from '../../rules/reminderQuiet';
import { planReminders } from '../../rules/reminderTimes';

export const reminderActions = ({ device, get, set, amend, syncReminders }) => {
  const save = changes => {
    const isSaved = amend('settings', changes);
    syncReminders({ isChange: true });
    return isSaved;
  };

  const switchOff = () => {
    set({ reminderTrouble: null });
    return save({ remindersOn: false });
  };

  const switchOn = async () => {
    set({ reminderTrouble: 'unanswered' });
    const answer = await device.reminders.requestPermission().catch(() => null);
    // Switching off, or replacing the records, has withdrawn the question.
    if (get().reminderTrouble !== 'unanswered') {
      return true;
    }
    set({ reminderTrouble: answer ? null : 'refused' });
    const remindersOn = answer === 'granted';
    return !answer || save({ remindersOn, remindersBlocked: !remindersOn });
  };

  return {
    switchReminders: async isOn => (isOn ? switchOn() : switchOff()),

    /** Saves any other reminder setting, unless the plan has a problem. */
    changeReminders: changes => {
      const plan = planReminders({ ...get().records.settings, ...changes });
      return !plan.problem && save({ ...changes, ...plan.window });
    },

    closeOffer: () => amend('settings', { offerDue: false }),

    wantsReminder: slot =>
      isReminderDue(get().records, slot, device.clock.now()),
  };
};

import { planReminders } from '../../rules/reminderTimes';
import { toggled } from '../../utils/lists';

export const settingsActions = ({ device, get, set, amend, syncReminders }) => {
  let switchCount = 0;

  const saveReminderSettings = changes => {
    const isSaved = amend('settings', changes);
    syncReminders();
    return isSaved;
  };

  return {
    acknowledgeSafety: () => amend('settings', { safetyAcknowledged: true }),

    switchHaptics: hapticsOn => amend('settings', { hapticsOn }),

    switchVoice: voiceOn => amend('settings', { voiceOn }),

    toggleRested: move =>
      amend('settings', {
        restedMoves: toggled(get().records.settings.restedMoves, move),
      }),

    switchReminders: async remindersOn => {
      const turn = ++switchCount;
      if (remindersOn) {
        const answer = await device.reminders
          .requestPermission()
          .catch(() => 'refused');
        const isOvertaken = turn !== switchCount;
        set({ reminderTrouble: answer === 'granted' ? null : answer });
        if (answer !== 'granted' || isOvertaken) {
          return true;
        }
      }
      return saveReminderSettings({ remindersOn });
    },

    /** Saves the count, window or weekdays, unless the plan has a problem. */
    changeReminders: changes => {
      const plan = planReminders({ ...get().records.settings, ...changes });
      return (
        !plan.problem && saveReminderSettings({ ...changes, ...plan.window })
      );
    },
  };
};

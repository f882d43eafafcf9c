import { useState } from 'react';
import { useActions, useSelected } from '../../context/AppContext';
import { planReminders } from '../../rules/reminderTimes';
import { selectSettings } from '../../store/selectors';

/**
 * One choice, such as the window, as the user has entered it. A valid change is
 * saved at once. An invalid one stays here, where the next change can mend it,
 * and holds up no other choice.
 */
export const useReminderDraft = onSaveResult => {
  const { changeReminders } = useActions();
  const saved = useSelected(selectSettings);
  const [unsaved, setUnsaved] = useState({});
  const [wasClipped, setWasClipped] = useState(false);
  const draft = { ...saved, ...unsaved };

  const change = changes => {
    const entered = { ...unsaved, ...changes };
    const plan = planReminders({ ...saved, ...entered });
    const isSaved = changeReminders(entered);
    setUnsaved(plan.problem ? entered : {});
    setWasClipped(isSaved && plan.isClipped);
    if (!plan.problem) {
      onSaveResult(isSaved);
    }
  };

  return { draft, problem: planReminders(draft).problem, wasClipped, change };
};

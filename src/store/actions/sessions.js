import { completeSession } from '../../rules/completion';
import {
  isOnlyInHistory,
  totalsOn,
  withSessionCounted,
} from '../../rules/dayTotals';
import { dateOfSession, resumedAt, startedAt } from '../../rules/sessionTime';
import { isInStreak } from '../../rules/streak';
import { monthOf } from '../../utils/calendar';
import { randomId } from '../../utils/randomId';
import { monthsWithCare, sessionsIn, withSessionsLogged } from '../history';

export const sessionActions = ({
  device,
  log,
  get,
  set,
  commit,
  publishDay,
  syncReminders,
}) => {
  const readMonth = month => sessionsIn(month, get().records, log);

  const listMonths = () => monthsWithCare(get().records, log);

  const recordsKnowing = date => {
    const { records } = get();
    const history = isOnlyInHistory(records, date)
      ? readMonth(monthOf(date))
      : null;
    return (history ?? [])
      .filter(session => session.localDate === date)
      .reduce(withSessionCounted, records);
  };

  // A session that a fast clock once left on a date did nothing for the streak.
  const hasCareOn = date =>
    isInStreak(get().records.progress, date) &&
    totalsOn(recordsKnowing(date), date) !== undefined;

  /** Gives a planned session its id and start. Nothing is saved until it finishes. */
  const beginSession = planned =>
    startedAt({ ...planned, id: randomId() }, device.clock.now());

  const resumeSession = begun => resumedAt(begun, device.clock.now());

  const finishSession = (begun, moment = device.clock.now()) => {
    if (get().records.unloggedSessions.some(({ id }) => id === begun.id)) {
      return true;
    }
    const date = dateOfSession(begun, moment, hasCareOn);
    const before = withSessionsLogged(recordsKnowing(date), log);
    const { records, outcome } = completeSession(before, begun, moment, date);
    const offerDue = records.progress.totalSessions === 1;
    if (!commit({ ...records, settings: { ...records.settings, offerDue } })) {
      return false;
    }
    set({ outcome });
    publishDay();
    device.reminders.clearShown();
    syncReminders();
    return true;
  };

  return { beginSession, resumeSession, finishSession, readMonth, listMonths };
};

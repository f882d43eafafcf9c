import { completeSession } from '../../rules/completion';
import { isOnlyInHistory, withSessionCounted } from '../../rules/dayTotals';
import { dateOf, isoOf, monthOf } from '../../utils/calendar';
import { randomId } from '../../utils/randomId';
import { sessionsIn, withSessionsLogged } from '../history';

export const sessionActions = ({
  device,
  log,
  get,
  set,
  commit,
  publishDay,
}) => {
  const readMonth = month => sessionsIn(month, get().records, log);

  const recordsKnowing = date => {
    const { records } = get();
    const history = isOnlyInHistory(records, date)
      ? readMonth(monthOf(date))
      : null;
    return (history ?? [])
      .filter(session => session.localDate === date)
      .reduce(withSessionCounted, records);
  };

  /** Gives a planned session its id and start. Nothing is saved until it finishes. */
  const beginSession = planned => ({
    ...planned,
    id: randomId(),
    startedAt: isoOf(device.clock.now()),
  });

  const finishSession = begun => {
    if (get().records.unloggedSessions.some(({ id }) => id === begun.id)) {
      return true;
    }
    const now = device.clock.now();
    const before = withSessionsLogged(recordsKnowing(dateOf(now)), log);
    const { records, outcome } = completeSession(before, begun, now);
    if (!commit(records)) {
      return false;
    }
    set({ outcome });
    publishDay();
    return true;
  };

  return { beginSession, finishSession, readMonth };
};

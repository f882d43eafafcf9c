import { completeCare } from '../../rules/completion';
import { isOnlyInHistory, withSessionCounted } from '../../rules/dayTotals';
import { dateOf, isoOf, monthOf } from '../../utils/calendar';
import { randomId } from '../../utils/randomId';
import { sessionsIn, withSessionsLogged } from '../history';

export const careActions = ({ device, log, get, set, commit, publishDay }) => {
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

  /** Gives an activity its id and start. Nothing is saved until it finishes. */
  const beginCare = activity => ({
    ...activity,
    id: randomId(),
    startedAt: isoOf(device.clock.now()),
  });

  const finishCare = care => {
    if (get().records.unloggedSessions.some(({ id }) => id === care.id)) {
      return true;
    }
    const now = device.clock.now();
    const before = withSessionsLogged(recordsKnowing(dateOf(now)), log);
    const { records, outcome } = completeCare(before, care, now);
    if (!commit(records)) {
      return false;
    }
    set({ outcome });
    publishDay();
    return true;
  };

  return { beginCare, finishCare, readMonth };
};

import { completeCare } from '../../rules/completion';
import { isoOf, monthOf } from '../../utils/calendar';
import { randomId } from '../../utils/randomId';

// While the log refuses rows, this many wait in the records for it to recover.
const MOST_UNLOGGED = 30;

const WELCOME_READ_MS = 2000;

export const careActions = ({
  device,
  log,
  get,
  set,
  commit,
  amend,
  publishDay,
}) => {
  let welcomedAtMs = -Infinity;

  const isRefusedByLog = session => {
    try {
      log.add(session);
      return false;
    } catch {
      return true;
    }
  };

  return {
    /** Gives a session its id and start. Nothing is saved until it finishes. */
    beginCare: activity => ({
      ...activity,
      id: randomId(),
      startedAt: isoOf(device.clock.now()),
    }),

    finishCare: care => {
      const before = get().records;
      if (before.unloggedSessions.some(session => session.id === care.id)) {
        return true;
      }
      const unloggedSessions = before.unloggedSessions
        .filter(isRefusedByLog)
        .slice(-MOST_UNLOGGED);
      const { records, outcome } = completeCare(
        { ...before, unloggedSessions },
        care,
        device.clock.now(),
      );
      if (!commit(records)) {
        return false;
      }
      set({ outcome });
      publishDay();
      return true;
    },

    markWelcomeShown: () => {
      welcomedAtMs = device.clock.monotonicMs();
      amend('progress', { welcomeShownForDate: get().today });
    },

    /** A link can cover Home just after it appears. Result welcomes instead. */
    deferUnreadWelcome: () => {
      if (device.clock.monotonicMs() - welcomedAtMs < WELCOME_READ_MS) {
        amend('progress', { welcomeShownForDate: null });
      }
    },

    /** A month's sessions, oldest first, or null if its file will not open. */
    readMonth: month => {
      const waiting = get().records.unloggedSessions.filter(
        session => monthOf(session.localDate) === month,
      );
      try {
        return log
          .read(month)
          .filter(row => !waiting.some(session => session.id === row.id))
          .concat(waiting)
          .sort(
            (a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt),
          );
      } catch {
        return null;
      }
    },
  };
};

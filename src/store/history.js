import { addMonths, monthOf } from '../utils/calendar';
import { mergeSessions } from './storage/sessionLog';

// While the log refuses rows, this many wait in the records for it to recover.
const MOST_UNLOGGED = 30;

/** Copies the sessions riding in `records` to the log. Those it refuses ride on. */
export const withSessionsLogged = (records, log) => {
  const isRefused = session => {
    try {
      log.add(session);
      log.flush(monthOf(session.localDate));
      return false;
    } catch {
      return true;
    }
  };
  return {
    ...records,
    unloggedSessions: records.unloggedSessions
      .filter(isRefused)
      .slice(-MOST_UNLOGGED),
  };
};

/** A month's sessions, oldest first, or null if its file will not open. */
export const sessionsIn = (month, records, log) => {
  const riding = records.unloggedSessions.filter(
    session => monthOf(session.localDate) === month,
  );
  try {
    return mergeSessions(log.read(month), riding);
  } catch {
    return null;
  }
};

/** The months that have had care, oldest first. No session is read. */
export const monthsWithCare = ({ tallies, unloggedSessions }, log) => {
  if (!tallies.firstCareDate) {
    return [];
  }
  const known = [
    tallies.firstCareDate,
    tallies.latestCareDate,
    ...unloggedSessions.map(session => session.localDate),
  ].map(monthOf);
  const [first, latest] = known;
  const months = [];
  for (let month = first; month <= latest; month = addMonths(month, 1)) {
    if (known.includes(month) || log.has(month)) {
      months.push(month);
    }
  }
  return months;
};

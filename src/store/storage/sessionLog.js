import memoizeOne from 'memoize-one';
import { addMonths, monthOf } from '../../utils/calendar';
import { range } from '../../utils/numbers';
import { flush, openExisting, put, wipe } from './files';
import { FIRST_MONTH, isSession, MONTH_COUNT } from './shape';

// MMKV cannot list its files, so clearing tries each month a clock can show.
export const everyMonth = memoizeOne(() =>
  range(MONTH_COUNT).map(months => addMonths(FIRST_MONTH, months)),
);

const parseRow = text => {
  try {
    const session = JSON.parse(text);
    return isSession(session) ? [session] : [];
  } catch {
    return [];
  }
};

/** Logged `rows` and the sessions `riding` in the records: each once, oldest first. */
export const mergeSessions = (rows, riding) =>
  rows
    .filter(row => !riding.some(session => session.id === row.id))
    .concat(riding)
    .sort((a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt));

const monthlyFiles = (storage, shelfNow) => {
  const fileOf = month => `sessions-${shelfNow() ? 'b-' : ''}${month}`;
  return {
    /** A power cut can undo this until the row's month is flushed. */
    add: session =>
      put(
        storage.open(fileOf(monthOf(session.localDate))),
        session.id,
        JSON.stringify(session),
      ),

    flush: month => flush(storage.open(fileOf(month))),

    /** It opens no file. */
    has: month => storage.exists(fileOf(month)),

    /** A damaged row costs that row alone. A file that will not open throws. */
    read: month => {
      const file = openExisting(storage, fileOf(month));
      return (
        file?.getAllKeys().flatMap(id => parseRow(file.getString(id))) ?? []
      );
    },

    clear: () => wipe(storage, everyMonth().map(fileOf)),
  };
};

/** The first shelf has no name, as in format 1. */
export const otherShelf = shelf => (shelf ? undefined : 'b');

/**
 * History: write-once rows in one file a month, which launch never opens. The
 * files stand on one of two shelves, and an import fills the `spare` one.
 */
export const openSessionLog = storage => {
  let shelf;
  return {
    ...monthlyFiles(storage, () => shelf),
    spare: monthlyFiles(storage, () => otherShelf(shelf)),
    turnTo: chosen => {
      shelf = chosen;
    },
  };
};

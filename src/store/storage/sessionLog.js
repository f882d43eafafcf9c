import { addMonths, monthOf } from '../../utils/calendar';
import { range } from '../../utils/numbers';
import { flush, openExisting, put, wipe } from './files';
import { isSession } from './shape';

const fileOf = month => `sessions-${month}`;

// MMKV cannot list its files, so clearing tries each month a clock can show.
export const everyMonth = () =>
  range(130 * 12).map(months => addMonths('1970-01', months));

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

/** History: write-once rows in one file a month, which launch never opens. */
export const openSessionLog = storage => ({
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
    return file?.getAllKeys().flatMap(id => parseRow(file.getString(id))) ?? [];
  },

  clear: () => wipe(storage, everyMonth().map(fileOf)),
});

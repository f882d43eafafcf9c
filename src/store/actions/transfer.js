import { dateOf, monthOf } from '../../utils/calendar';
import { sessionsIn } from '../history';
import { everyMonth } from '../storage/sessionLog';
import {
  fileNameOn,
  fileTextOf,
  isTooLarge,
  readFileText,
} from '../storage/transferFile';

const orProblem =
  (problem, action) =>
  (...args) =>
    action(...args).catch(() => ({ problem }));

/**
 * Each action gives an object, with a `problem` if it came to nothing. Between
 * pieces of work it awaits `onProgress(share)`, which can throw to stop it.
 */
export const transferActions = (
  { device, vault, log, get, publishDay },
  { load, refresh, switchReminders },
) => {
  const exportRecords = async onProgress => {
    const { records } = get();
    const riding = records.unloggedSessions.map(row => monthOf(row.localDate));
    const months = everyMonth().filter(
      month => riding.includes(month) || log.has(month),
    );
    const history = [];
    for (const month of months) {
      await onProgress(history.length / months.length);
      history.push(sessionsIn(month, records, log));
    }
    if (history.includes(null)) {
      return { problem: 'monthShut' };
    }
    // It is all ASCII, so its length is its size.
    const text = fileTextOf({ records, sessions: history.flat() });
    if (isTooLarge(text.length)) {
      return { problem: 'tooMany' };
    }
    const name = fileNameOn(dateOf(device.clock.now()));
    await device.files.share({ name, text });
    return {};
  };

  /** Changes nothing. Gives the `contents` for `importRecords`, unless cancelled. */
  const pickRecords = async onProgress => {
    const read = async file => {
      await onProgress(0);
      const text = isTooLarge(file.size) ? null : await file.text();
      // Some of Android's providers do not tell a file's size.
      return text === null || isTooLarge(text.length)
        ? { problem: 'tooLarge' }
        : readFileText(text, device.clock, onProgress);
    };
    return (await device.files.pick(read)) ?? {};
  };

  // The permission comes first, or the refresh would switch reminders off.
  const followImport = async () => {
    publishDay();
    if (get().records.settings.remindersOn) {
      await switchReminders(true);
    }
    refresh();
  };

  const importRecords = async ({ records, months }, onProgress) => {
    const fill = async spare => {
      for (const [index, [month, rows]] of [...months].entries()) {
        await onProgress(index / months.size);
        rows.forEach(spare.add);
        spare.flush(month);
      }
    };
    // After a failure too, only the disk knows which records it holds.
    await vault.replace(records, fill).finally(load);
    followImport();
    return { isImported: true };
  };

  return {
    exportRecords: orProblem('notShared', exportRecords),
    pickRecords: orProblem('unreadable', pickRecords),
    importRecords: orProblem('notSaved', importRecords),
  };
};

import { freshRecords } from '../../rules/freshRecords';
import { seal, unseal } from './envelope';
import { FORMAT_VERSION, isNewerFormat, migrate } from './migrations';
import { everyMonth, mergeSessions } from './sessionLog';
import { isRecords } from './shape';

const [FIRST, SECOND] = ['records-a', 'records-b'];
const KEY = 'document';

/**
 * Keeps the records in two files that are written in turn, so a write that is
 * cut short leaves the other one whole. Each method throws when it fails.
 */
export const openVault = ({ storage, clock }, log) => {
  let newest = null;

  const read = file =>
    storage.exists(file) ? unseal(storage.open(file).getString(KEY)) : null;

  const write = (file, sequence, records) => {
    storage.open(file).set(KEY, seal({ sequence, records }));
    newest = { file, sequence };
    return records;
  };

  const begin = () => write(FIRST, 0, freshRecords);

  // The mark goes in first and comes out last, so a launch can finish the job.
  const erase = () => {
    const order = newest?.file === FIRST ? [SECOND, FIRST] : [FIRST, SECOND];
    order.forEach(file => storage.open(file).set(KEY, seal({ erasing: true })));
    log.clear();
    begin();
    storage.open(SECOND).clearAll();
    return freshRecords;
  };

  const recordsIn = (copy, rows) => {
    try {
      const sessions = mergeSessions(rows, copy.records.unloggedSessions);
      return migrate(copy, { clock, sessions });
    } catch {
      return null;
    }
  };

  const load = () => {
    const copies = [FIRST, SECOND].flatMap(file => {
      const document = read(file);
      return document ? [{ ...document, file }] : [];
    });
    if (copies.some(copy => copy.erasing)) {
      return erase();
    }
    if (copies.some(copy => isNewerFormat(copy.version))) {
      throw new Error('The records were saved by a newer release.');
    }
    const rows = copies.some(copy => copy.version < FORMAT_VERSION)
      ? everyMonth().flatMap(log.read)
      : [];
    const [best] = copies
      .map(copy => ({ ...copy, records: recordsIn(copy, rows) }))
      .filter(copy => isRecords(copy.records))
      .sort((one, other) => other.sequence - one.sequence);
    if (!best) {
      // The user's first save makes the second file. Without it nothing is lost.
      if (storage.exists(SECOND)) {
        throw new Error('Neither copy of the records can be read.');
      }
      return begin();
    }
    newest = best;
    return best.records;
  };

  const save = records =>
    write(newest.file === FIRST ? SECOND : FIRST, newest.sequence + 1, records);

  return { load, save, erase };
};

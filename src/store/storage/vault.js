import { freshRecords } from '../../rules/freshRecords';
import { FORMAT_VERSION, seal, unseal } from './envelope';

const [FIRST, SECOND] = ['records-a', 'records-b'];
const KEY = 'document';

/**
 * Keeps the records in two files that are written in turn, so a write that is
 * cut short leaves the other one whole. Each method throws when it fails.
 */
export const openVault = (storage, log) => {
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

  const load = () => {
    const copies = [FIRST, SECOND].flatMap(file => {
      const document = read(file);
      return document ? [{ ...document, file }] : [];
    });
    if (copies.some(copy => copy.erasing)) {
      return erase();
    }
    if (copies.some(copy => copy.version !== FORMAT_VERSION)) {
      throw new Error('The records were saved by a newer release.');
    }
    if (copies.length === 0) {
      // The user's first save makes the second file. Without it nothing is lost.
      if (storage.exists(SECOND)) {
        throw new Error('Neither copy of the records can be read.');
      }
      return begin();
    }
    const [{ file, sequence, records }] = copies.sort(
      (one, other) => other.sequence - one.sequence,
    );
    newest = { file, sequence };
    return records;
  };

  const save = records =>
    write(newest.file === FIRST ? SECOND : FIRST, newest.sequence + 1, records);

  return { load, save, erase };
};

import { freshRecords } from '../../rules/freshRecords';
import { seal, unseal } from './envelope';
import { flush, openExisting, put, wipe } from './files';
import { FORMAT_VERSION, isNewerFormat, migrate } from './migrations';
import { pack, unpack } from './packing';
import { everyMonth, mergeSessions, otherShelf } from './sessionLog';
import { isRecords } from './shape';

const [FIRST, SECOND] = ['records-a', 'records-b'];
const KEY = 'document';

const otherThan = file => (file === FIRST ? SECOND : FIRST);

const isNumbered = ({ version, sequence }) =>
  [version, sequence].every(Number.isInteger);

// Format 1 packed nothing.
const unpacked = ({ version, records }) =>
  version === 1 ? records : unpack(records);

const orNull = work => {
  try {
    return work();
  } catch {
    return null;
  }
};

/**
 * Keeps the records in two files that are written one after the other, so a
 * write that is cut short leaves one whole. Each method throws when it fails.
 */
export const openVault = ({ storage, clock }, log) => {
  // The copy that is known to be whole, and so is written last.
  let trusted = { file: SECOND, sequence: 0 };

  const trust = copy => {
    trusted = copy;
    log.turnTo(copy.shelf);
  };

  const read = file => {
    const text = openExisting(storage, file)?.getString(KEY);
    const document = orNull(() => unseal(text));
    return document ? [{ ...document, file, text }] : [];
  };

  const readBoth = () => [FIRST, SECOND].flatMap(read);

  const write = (file, text) => put(storage.open(file), KEY, text);

  const writeBoth = ({ sequence, shelf }, records) => {
    const text = seal({ sequence, shelf, records: pack(records) });
    const spare = otherThan(trusted.file);
    write(spare, text);
    trust({ file: spare, sequence, shelf });
    // The records are saved by now. The next save or launch makes up for a failure.
    orNull(() => {
      // A power cut could take both copies if both were waiting to reach the disk.
      flush(storage.open(spare));
      write(otherThan(spare), text);
    });
    return records;
  };

  const save = records =>
    writeBoth({ ...trusted, sequence: trusted.sequence + 1 }, records);

  // One file only, so that a first launch that is cut off is still a first launch.
  const begin = () => {
    write(FIRST, seal({ sequence: 0, records: pack(freshRecords) }));
    trust({ file: FIRST, sequence: 0 });
    return freshRecords;
  };

  // One copy or the other bears the mark throughout, so a launch can finish the job.
  const erase = () => {
    const mark = seal({ erasing: true });
    const spare = otherThan(trusted.file);
    write(spare, mark);
    log.clear();
    log.spare.clear();
    wipe(storage, [trusted.file]);
    write(trusted.file, mark);
    wipe(storage, [spare]);
    return writeBoth({ sequence: 0 }, freshRecords);
  };

  const recordsIn = copy => {
    if (copy.version === FORMAT_VERSION) {
      return orNull(() => unpacked(copy));
    }
    // A month that will not open fails the load. A step that throws fails only this copy.
    const rows = everyMonth().flatMap(log.read);
    return orNull(() => {
      const sessions = mergeSessions(rows, copy.records.unloggedSessions);
      return migrate({ ...copy, records: unpacked(copy) }, { clock, sessions });
    });
  };

  const load = () => {
    const copies = readBoth();
    const marked = copies.find(copy => copy.erasing === true);
    if (marked) {
      trust(marked);
      return erase();
    }
    const newestFirst = copies
      .filter(isNumbered)
      .sort((one, other) => other.sequence - one.sequence);
    const newer = copies.find(copy => isNewerFormat(copy.version));
    // Even if it does not open, an import must spare it and its history until the end.
    trust(newer ?? newestFirst[0] ?? trusted);
    if (newer) {
      throw new Error('The records were saved by a newer release.');
    }
    for (const copy of newestFirst) {
      const records = recordsIn(copy);
      if (isRecords(records)) {
        trust(copy);
        const isSettled =
          copy.version === FORMAT_VERSION && copies[0].text === copies[1]?.text;
        // The records open even when the disk is too full to mend or migrate them.
        if (!isSettled) {
          orNull(() => save(records));
        }
        return records;
      }
    }
    if (copies.length > 0 || storage.exists(SECOND)) {
      throw new Error('Neither copy of the records can be read.');
    }
    return begin();
  };

  /**
   * Puts `records`, and the history that `fill` writes to the log it is given, in
   * place of whatever is stored. One save turns to both at once.
   */
  const replace = async (records, fill) => {
    // A copy that will not open throws: it could come back and overrule the import.
    readBoth();
    orNull(load);
    log.spare.clear();
    try {
      await fill(log.spare);
    } catch (error) {
      // On a full disk, the old records need the room back.
      orNull(log.spare.clear);
      throw error;
    }
    const numbered = readBoth().filter(isNumbered);
    const sequence = Math.max(0, ...numbered.map(copy => copy.sequence)) + 1;
    writeBoth({ sequence, shelf: otherShelf(trusted.shelf) }, records);
    // The old history goes only once a launch would find the new.
    load();
    orNull(log.spare.clear);
  };

  return { load, save, erase, replace };
};

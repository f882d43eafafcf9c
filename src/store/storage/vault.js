import { freshRecords } from '../../rules/freshRecords';
import { seal, unseal } from './envelope';
import { flush, openExisting, put, wipe } from './files';
import { FORMAT_VERSION, isNewerFormat, migrate } from './migrations';
import { pack, unpack } from './packing';
import { everyMonth, mergeSessions } from './sessionLog';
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

  const read = file => {
    const text = openExisting(storage, file)?.getString(KEY);
    const document = orNull(() => unseal(text));
    return document ? [{ ...document, file, text }] : [];
  };

  const write = (file, text) => put(storage.open(file), KEY, text);

  const writeBoth = (sequence, records) => {
    const text = seal({ sequence, records: pack(records) });
    const spare = otherThan(trusted.file);
    write(spare, text);
    trusted = { file: spare, sequence };
    // The records are saved by now. The next save or launch makes up for a failure.
    orNull(() => {
      // A power cut could take both copies if both were waiting to reach the disk.
      flush(storage.open(spare));
      write(otherThan(spare), text);
    });
    return records;
  };

  const save = records => writeBoth(trusted.sequence + 1, records);

  // One file only, so that a first launch that is cut off is still a first launch.
  const begin = () => {
    write(FIRST, seal({ sequence: 0, records: pack(freshRecords) }));
    trusted = { file: FIRST, sequence: 0 };
    return freshRecords;
  };

  // One copy or the other bears the mark throughout, so a launch can finish the job.
  const erase = () => {
    const mark = seal({ erasing: true });
    const spare = otherThan(trusted.file);
    write(spare, mark);
    log.clear();
    wipe(storage, [trusted.file]);
    write(trusted.file, mark);
    wipe(storage, [spare]);
    return writeBoth(0, freshRecords);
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
    const copies = [FIRST, SECOND].flatMap(read);
    const marked = copies.find(copy => copy.erasing === true);
    if (marked) {
      trusted = marked;
      return erase();
    }
    if (copies.some(copy => isNewerFormat(copy.version))) {
      throw new Error('The records were saved by a newer release.');
    }
    const newestFirst = copies
      .filter(isNumbered)
      .sort((one, other) => other.sequence - one.sequence);
    for (const copy of newestFirst) {
      const records = recordsIn(copy);
      if (isRecords(records)) {
        trusted = copy;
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

  return { load, save, erase };
};

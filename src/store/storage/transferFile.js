import { monthOf } from '../../utils/calendar';
import { groupBy, isDistinct } from '../../utils/lists';
import { PADDED_LENGTH, seal } from './envelope';
import { FORMAT_VERSION, isNewerFormat, migrate } from './migrations';
import { pack } from './packing';
import { strictly } from './shape';

/* The ひきつぎ file, which docs/transfer-file.md describes. */

export const MOST_MEGABYTES = 20;

const APP = 'jp.mebukubi.app';
const OPENING = `{"app":"${APP}"`;

// Format 1 had no file.
const FIRST_VERSION = 2;

const ROWS_AT_A_TIME = 200;

export const isTooLarge = bytes => bytes > MOST_MEGABYTES * 1e6;

export const fileNameOn = date => `mebukubi-${date}.json`;

/** `sessions` is the whole history, with the rows that ride in `records`. */
export const fileTextOf = ({ records, sessions }) =>
  JSON.stringify({
    app: APP,
    version: FORMAT_VERSION,
    records: { ...records, unloggedSessions: undefined },
    sessions,
  });

const beganAsOurs = text =>
  text.includes(`"${APP}"`) || OPENING.startsWith(text.replace(/\s/g, ''));

// Years of format 1 in a zone with daylight saving can leave a longer document.
const fitsDocument = records =>
  seal({ records: pack({ ...records, pastOffsets: [] }) }).length ===
  PADDED_LENGTH;

const areSessions = async (rows, onProgress) => {
  for (let done = 0; done < rows.length; done += ROWS_AT_A_TIME) {
    await onProgress(done / rows.length);
    if (!rows.slice(done, done + ROWS_AT_A_TIME).every(strictly.isSession)) {
      return false;
    }
  }
  return isDistinct(rows.map(row => row.id));
};

const recordsIn = ({ version, records: held, sessions }, clock) => {
  try {
    const records = migrate(
      { version, records: { ...held, unloggedSessions: sessions.slice(-1) } },
      { clock, sessions },
    );
    return strictly.isRecords(records) && fitsDocument(records) && records;
  } catch {
    return false;
  }
};

/**
 * A file's { contents }, which are its `records` in today's format and its
 * sessions by month, or a { problem }: 'cutShort', 'foreign', 'newer' or 'damaged'.
 */
export const readFileText = async (text, clock, onProgress) => {
  let file;
  try {
    // `trim` takes a byte-order mark too.
    file = JSON.parse(text.trim());
  } catch {
    return { problem: beganAsOurs(text) ? 'cutShort' : 'foreign' };
  }
  if (file?.app !== APP) {
    return { problem: 'foreign' };
  }
  const { version, sessions } = file;
  if (!Number.isInteger(version) || version < FIRST_VERSION) {
    return { problem: 'damaged' };
  }
  if (isNewerFormat(version)) {
    return { problem: 'newer' };
  }
  const records =
    Array.isArray(sessions) &&
    (await areSessions(sessions, onProgress)) &&
    recordsIn(file, clock);
  if (!records) {
    return { problem: 'damaged' };
  }
  const months = groupBy(sessions, session => monthOf(session.localDate));
  return { contents: { records, months } };
};

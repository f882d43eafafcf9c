import { str as crc32 } from 'crc-32';
import { FORMAT_VERSION } from './migrations';

// A fixed size inside one memory page: MMKV never has to grow or move the file.
export const PADDED_LENGTH = 4000;

/** A document as it is stored: its checksum, a space, its JSON, then padding. */
export const seal = document => {
  const json = JSON.stringify({ version: FORMAT_VERSION, ...document });
  return `${crc32(json)} ${json}`.padEnd(PADDED_LENGTH);
};

/** The document in `text`, or null when it is missing or damaged. */
export const unseal = (text = '') => {
  const [, checksum, json] = /^(-?\d+) (\{.*\}) *$/.exec(text) ?? [];
  return json && crc32(json) === Number(checksum) ? JSON.parse(json) : null;
};

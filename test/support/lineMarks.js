import { JOINER } from '../../src/utils/phrases';

/** What the app puts between characters to steer where lines end. */
export const LINE_MARKS = new RegExp(`${JOINER}|(?<=。)\\n`, 'g');

/** Matches `text` as it is shown, with any such marks. */
export const asShown = text =>
  new RegExp(
    [...text]
      .map(character => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'))
      .join(`(?:${LINE_MARKS.source})?`),
  );

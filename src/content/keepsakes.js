import keepsakeRows from './data/keepsakes.json';

/** What each level from 2 to 30 brings to the garden. */
export const keepsakes = keepsakeRows;

export const keepsakeAt = level =>
  keepsakes.find(keepsake => keepsake.level === level);

export const keepsakesUpTo = level =>
  keepsakes.filter(keepsake => keepsake.level <= level);

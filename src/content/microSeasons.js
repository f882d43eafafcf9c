import microSeasonRows from './data/microSeasons.json';

/**
 * The 七十二候 of the 略本暦, from 立春. Each starts on a fixed day, `from`, which
 * an almanac may put a day or so earlier or later.
 */
export const microSeasons = microSeasonRows;

import { shareOf } from '../utils/numbers';

export const MAX_LEVEL = 30;
export const STAGE_COUNT = 6;
const LEVELS_PER_STAGE = 5;

const xpToReach = level => (50 * (level - 1) * level) / 2;

export const levelAt = xp => {
  let level = 1;
  while (level < MAX_LEVEL && xp >= xpToReach(level + 1)) {
    level += 1;
  }
  return level;
};

/** The neck, the sprout and the sky share one stage. */
export const stageAt = level =>
  Math.min(STAGE_COUNT - 1, Math.floor((level - 1) / LEVELS_PER_STAGE));

export const firstLevelOf = stage => stage * LEVELS_PER_STAGE + 1;

export const wayToNextLevel = ({ xp, level }) =>
  level >= MAX_LEVEL
    ? { share: 1, xpLeft: 0 }
    : {
        share: shareOf(xp, xpToReach(level), xpToReach(level + 1)),
        xpLeft: xpToReach(level + 1) - xp,
      };

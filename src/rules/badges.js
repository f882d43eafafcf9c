import { badges } from '../content/badges';

const counters = {
  totalSessions: records => records.progress.totalSessions,
  levelReached: records => records.progress.level,
  eyeLevelCount: records => records.tallies.eyeLevelCount,
  categoryTried: records => records.tallies.categoriesTried.length,
};

export const countToward = (badge, records) =>
  Math.min(badge.threshold, counters[badge.conditionType](records));

export const badgesDue = records =>
  badges.filter(
    badge =>
      !(badge.id in records.earnedBadges) &&
      countToward(badge, records) === badge.threshold,
  );

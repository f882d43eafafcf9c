import { categoryById } from '../content/routines';
import { dateOf, epochSecondsOf, isoOf } from '../utils/calendar';
import { badgesDue } from './badges';
import { emptyDay, totalsOn, withSessionCounted } from './dayTotals';
import { levelAt } from './growth';
import { rewardFor } from './rewards';
import { isWelcomeDue, streakAfterCare } from './streak';

export const activityOf = ({ id, category, durationSec }) => ({
  kind: 'routine',
  routineId: id,
  category,
  durationSec,
});

const grownProgress = (progress, reward, date) => ({
  ...progress,
  ...streakAfterCare(progress, date),
  xp: progress.xp + reward.xp,
  level: Math.max(progress.level, levelAt(progress.xp + reward.xp)),
  coins: progress.coins + reward.coins,
  totalSessions: progress.totalSessions + 1,
});

const grownTallies = (tallies, care, date, isNewDay) => ({
  firstCareDate: [tallies.firstCareDate ?? date, date].sort()[0],
  latestCareDate: [tallies.latestCareDate ?? date, date].sort()[1],
  careDays: tallies.careDays + (isNewDay ? 1 : 0),
  careSeconds: tallies.careSeconds + care.durationSec,
  eyeLevelCount: tallies.eyeLevelCount + (care.kind === 'eyeLevel' ? 1 : 0),
  categoriesTried: categoryById(care.category)
    ? [...new Set([...tallies.categoriesTried, care.category])]
    : tallies.categoriesTried,
});

const withBadges = (records, badgeIds, moment) => ({
  ...records,
  earnedBadges: {
    ...records.earnedBadges,
    ...Object.fromEntries(badgeIds.map(id => [id, epochSecondsOf(moment)])),
  },
});

/**
 * The records after a finished session, and the outcome that Result tells.
 * `care` is an activity with an `id` and `startedAt`.
 */
export const completeCare = (before, care, moment) => {
  const date = dateOf(moment);
  const knownDay = totalsOn(before, date);
  const reward = rewardFor(care, knownDay ?? emptyDay(date));
  const session = {
    id: care.id,
    routineId: care.routineId,
    startedAt: care.startedAt,
    completedAt: isoOf(moment),
    localDate: date,
    kind: care.kind,
    xpGained: reward.xp,
    coinsGained: reward.coins,
  };
  const grown = {
    ...withSessionCounted(before, session),
    progress: grownProgress(before.progress, reward, date),
    tallies: grownTallies(before.tallies, care, date, !knownDay),
    unloggedSessions: [...before.unloggedSessions, session],
  };
  const badgeIds = badgesDue(grown).map(badge => badge.id);

  return {
    records: withBadges(grown, badgeIds, moment),
    outcome: {
      reward,
      badgeIds,
      levelBefore: before.progress.level,
      level: grown.progress.level,
      flowerNumber: knownDay ? null : grown.tallies.careDays,
      isWelcome: isWelcomeDue(before.progress, date),
    },
  };
};

import { categoryById } from '../content/routines';
import { dateOf, isoOf, stampOf } from '../utils/calendar';
import { badgesDue } from './badges';
import { emptyDay, totalsOn, withSessionCounted } from './dayTotals';
import { flowerOn } from './finds/almanac';
import { findsOn, withDayOfCare } from './finds/collection';
import { levelAt } from './growth';
import { withRecentRoutine } from './recentRoutines';
import { rewardFor } from './rewards';
import { localTimeOf } from './sessionTime';
import { isWelcomeDue, streakAfterSession } from './streak';

export const routineSession = ({ id, category, durationSec }) => ({
  kind: 'routine',
  routineId: id,
  category,
  durationSec,
});

const grownProgress = (progress, reward, date) => ({
  ...progress,
  ...streakAfterSession(progress, date),
  xp: progress.xp + reward.xp,
  level: Math.max(progress.level, levelAt(progress.xp + reward.xp)),
  coins: progress.coins + reward.coins,
  totalSessions: progress.totalSessions + 1,
});

const grownTallies = (tallies, begun, date, isNewDay) => ({
  firstCareDate: [tallies.firstCareDate ?? date, date].sort()[0],
  latestCareDate: [tallies.latestCareDate ?? date, date].sort()[1],
  careDays: tallies.careDays + (isNewDay ? 1 : 0),
  careSeconds: tallies.careSeconds + begun.durationSec,
  eyeLevelCount: tallies.eyeLevelCount + (begun.kind === 'eyeLevel' ? 1 : 0),
  categoriesTried: categoryById(begun.category)
    ? [...new Set([...tallies.categoriesTried, begun.category])]
    : tallies.categoriesTried,
  recentRoutines: withRecentRoutine(tallies.recentRoutines, begun),
});

const withBadges = (records, badgeIds, stamp) => ({
  ...records,
  earnedBadges: {
    ...records.earnedBadges,
    ...Object.fromEntries(badgeIds.map(id => [id, stamp])),
  },
});

/**
 * The records after a finished session, and the outcome that Result tells.
 * `begun` is a planned session with its `id` and `startedAt`, and `date` the
 * date that it belongs to.
 */
export const completeSession = (
  before,
  begun,
  moment,
  date = dateOf(moment),
) => {
  const knownDay = totalsOn(before, date);
  const reward = rewardFor(begun, knownDay ?? emptyDay(date));
  const session = {
    id: begun.id,
    routineId: begun.routineId,
    startedAt: begun.startedAt,
    completedAt: isoOf(moment),
    localDate: date,
    localTime: localTimeOf(moment, date),
    kind: begun.kind,
    xpGained: reward.xp,
    coinsGained: reward.coins,
  };
  const grown = {
    ...withSessionCounted(before, session),
    progress: grownProgress(before.progress, reward, date),
    tallies: grownTallies(before.tallies, begun, date, !knownDay),
    finds: knownDay ? before.finds : withDayOfCare(before.finds, date),
    unloggedSessions: [...before.unloggedSessions, session],
  };
  const badgeIds = badgesDue(grown).map(badge => badge.id);

  return {
    records: withBadges(grown, badgeIds, stampOf(moment, date)),
    outcome: {
      reward,
      badgeIds,
      levelBefore: before.progress.level,
      level: grown.progress.level,
      flowerNumber: knownDay ? null : grown.tallies.careDays,
      flowerId: knownDay ? null : flowerOn(date).id,
      finds: knownDay ? [] : findsOn(before.finds, date),
      isWelcome: isWelcomeDue(before.progress, date),
    },
  };
};

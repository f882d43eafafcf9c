import { categoryById } from '../content/routines';
import { dateOf, epochSecondsOf, isoOf } from '../utils/calendar';
import { badgesDue } from './badges';
import { levelAt } from './growth';
import { rewardFor } from './rewards';
import { isWelcomeDue, streakAfterCare } from './streak';

// Enough dates that no change of time zone reopens a day's cap.
const RECENT_DAYS_KEPT = 3;

export const activityOf = ({ id, category, durationSec }) => ({
  kind: 'routine',
  routineId: id,
  category,
  durationSec,
});

export const totalsOn = (records, date) =>
  records.recentDays.find(day => day.date === date);

const grownProgress = (progress, reward, date) => ({
  ...progress,
  ...streakAfterCare(progress, date),
  xp: progress.xp + reward.xp,
  level: Math.max(progress.level, levelAt(progress.xp + reward.xp)),
  coins: progress.coins + reward.coins,
  totalSessions: progress.totalSessions + 1,
});

const eyeLevelsIn = care => (care.kind === 'eyeLevel' ? 1 : 0);

const grownTallies = (tallies, care, date, isNewDay) => ({
  firstCareDate: [tallies.firstCareDate ?? date, date].sort()[0],
  careDays: tallies.careDays + (isNewDay ? 1 : 0),
  careSeconds: tallies.careSeconds + care.durationSec,
  eyeLevelCount: tallies.eyeLevelCount + eyeLevelsIn(care),
  categoriesTried: categoryById(care.category)
    ? [...new Set([...tallies.categoriesTried, care.category])]
    : tallies.categoriesTried,
});

const grownDays = (recentDays, day, care, reward) =>
  [
    {
      date: day.date,
      xp: day.xp + reward.xp,
      coins: day.coins + reward.coins,
      eyeLevelCount: day.eyeLevelCount + eyeLevelsIn(care),
    },
    ...recentDays.filter(other => other !== day),
  ].slice(0, RECENT_DAYS_KEPT);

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
  const day = knownDay ?? { date, xp: 0, coins: 0, eyeLevelCount: 0 };
  const reward = rewardFor(care, day);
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
    ...before,
    progress: grownProgress(before.progress, reward, date),
    tallies: grownTallies(before.tallies, care, date, !knownDay),
    recentDays: grownDays(before.recentDays, day, care, reward),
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

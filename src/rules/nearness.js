import { badges } from '../content/badges';
import { items } from '../content/items';
import { countToward } from './badges';
import { wayToNextLevel } from './growth';
import { routineReward } from './rewards';

const A_MINUTE = routineReward(60);

const least = (rows, sizeOf) =>
  [...rows].sort((one, other) => sizeOf(one) - sizeOf(other))[0];

const nextBadge = records => {
  const badge = least(
    badges.filter(
      ({ id, conditionType }) =>
        conditionType === 'totalSessions' && !(id in records.earnedBadges),
    ),
    ({ threshold }) => threshold,
  );
  return (
    badge && {
      kind: 'badge',
      left: badge.threshold - countToward(badge, records),
    }
  );
};

const nextKeepsake = ({ progress }) => {
  const { xpLeft } = wayToNextLevel(progress);
  return xpLeft > 0 && { kind: 'keepsake', left: xpLeft };
};

// Someone who could have had it before this session is saving up, or not shopping.
const nextItem = ({ ownedItems, progress: { coins } }, coinsGained) => {
  const item = least(
    items.filter(({ id }) => !(id in ownedItems)),
    ({ price }) => price,
  );
  return (
    item?.price > coins - coinsGained && {
      kind: 'item',
      left: Math.max(0, item.price - coins),
      name: item.name,
    }
  );
};

const PER_MINUTE = { badge: 1, keepsake: A_MINUTE.xp, item: A_MINUTE.coins };

/**
 * After a session, the reward that the fewest daily minutes would bring, if any
 * is left. `left` is in sessions for a badge, XP for a keepsake and coins for an item.
 */
export const nearestReward = (records, coinsGained) =>
  least(
    [
      nextBadge(records),
      nextKeepsake(records),
      nextItem(records, coinsGained),
    ].filter(Boolean),
    ({ kind, left }) => Math.ceil(left / PER_MINUTE[kind]),
  );

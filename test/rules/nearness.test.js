import { badges } from '../../src/content/badges';
import { items } from '../../src/content/items';
import { freshRecords } from '../../src/rules/freshRecords';
import { levelAt } from '../../src/rules/growth';
import { nearestReward } from '../../src/rules/nearness';

const byId = rows => Object.fromEntries(rows.map(({ id }) => [id, 0]));

const afterAMinute = ({ sessions, xp, coins, ownsUpTo = 0 }) =>
  nearestReward(
    {
      ...freshRecords,
      progress: { totalSessions: sessions, xp, level: levelAt(xp), coins },
      earnedBadges: byId(badges.filter(badge => badge.threshold <= sessions)),
      ownedItems: byId(items.filter(item => item.price <= ownsUpTo)),
    },
    5,
  );

test.each([
  [
    'a badge one session away',
    { sessions: 6, xp: 60, coins: 30 },
    { kind: 'badge', left: 1 },
  ],
  [
    '20 XP before a badge four sessions away',
    { sessions: 3, xp: 30, coins: 15 },
    { kind: 'keepsake', left: 20 },
  ],
  [
    'the cheapest item not owned',
    { sessions: 7, xp: 70, coins: 5, ownsUpTo: 10 },
    { kind: 'item', left: 10, name: 'さんご' },
  ],
  [
    'an item that has just come within reach',
    { sessions: 7, xp: 70, coins: 14 },
    { kind: 'item', left: 0, name: 'さくら' },
  ],
  [
    'no item that was within reach already',
    { sessions: 7, xp: 70, coins: 15 },
    { kind: 'badge', left: 7 },
  ],
  [
    'nothing once everything has come',
    { sessions: 1000, xp: 30_000, coins: 5, ownsUpTo: Infinity },
    undefined,
  ],
])('what is near is %s', (_, user, near) => {
  expect(afterAMinute(user)).toEqual(near);
});

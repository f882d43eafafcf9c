import { liveThrough } from '../../dev/samples';
import { badges } from '../../src/content/badges';
import { flowers } from '../../src/content/flowers';
import { items } from '../../src/content/items';
import { moves } from '../../src/content/moves';
import { visitors } from '../../src/content/visitors';
import { noFinds, withDayOfCare } from '../../src/rules/finds/collection';
import { freshRecords } from '../../src/rules/freshRecords';
import { PADDED_LENGTH, seal } from '../../src/store/storage/envelope';
import { pack, tagOf, unpack } from '../../src/store/storage/packing';
import { isRecords } from '../../src/store/storage/shape';
import { addDays } from '../../src/utils/calendar';
import { range } from '../../src/utils/numbers';
import {
  copyOf,
  createTestPhone,
  doSession,
  momentOf,
} from '../support/testPhone';

const SPARE_BYTES = 120;

const idsOf = rows => rows.map(row => row.id);

const fullestRecords = () => {
  const store = createTestPhone({
    records: {
      ...liveThrough(momentOf('2027-03-10T09:00'), { days: 10, perDay: 8 }),
      progress: {
        xp: 9_999_999,
        coins: 9_999_999,
        totalSessions: 9_999_999,
        currentStreak: 36_500,
        longestStreak: 36_500,
        lastCareDate: '2027-03-09',
        keptRuns: range(3).map(() => ({
          days: 9999,
          lastDate: '2001-01-01',
          datesSince: 9999,
        })),
        welcomeShownForDate: '2027-03-10',
      },
      settings: { restedMoves: Object.keys(moves) },
      ownedItems: items.map(({ id }) => ({ itemId: id, equipped: true })),
      earnedBadges: badges.map(({ id }) => ({ badgeId: id })),
    },
  }).launch();
  doSession(store, 'shoulders-bedtime');
  const finds = range(730)
    .map(day => addDays('2025-03-10', day))
    .reduce(withDayOfCare, noFinds);
  return { ...store.getState().records, finds };
};

test('the fullest records fit the padded length, and come back as they were', () => {
  const records = fullestRecords();
  const { visitor, flower, microSeason } = records.finds;
  const document = seal({ sequence: 9_999_999, records: pack(records) });

  expect(
    [visitor, flower, microSeason].flatMap(Object.values).flat(),
  ).toHaveLength(visitors.length * 3 + flowers.length + 72);
  expect(isRecords(records)).toBe(true);
  expect(Buffer.byteLength(document.trimEnd())).toBeLessThanOrEqual(
    PADDED_LENGTH - SPARE_BYTES,
  );
  expect(unpack(copyOf(pack(records)))).toEqual(records);
});

test.each([
  ['items', idsOf(items)],
  ['badges', idsOf(badges)],
  ['moves', Object.keys(moves)],
  ['visitors', idsOf(visitors)],
  ['flowers', idsOf(flowers)],
])('no two %s share a tag (if so, give the new one another id)', (_, ids) => {
  expect(new Set(ids.map(tagOf)).size).toBe(ids.length);
});

test('what is stored for an id never changes', () => {
  expect(
    pack({ ...freshRecords, ownedItems: { sakura: 1801483200 } }).ownedItems,
  ).toBe('b8y:tsk1c0');
});

test('tags from content that this release lacks are stored again as they were', () => {
  const stored = pack(freshRecords);
  stored.finds.visitor = 'zz9:g2a,g2f';
  expect(pack(unpack(stored))).toEqual(stored);
});

test('odd ids, and the dates of any wrong clock, come back as they were', () => {
  const records = {
    ...freshRecords,
    ownedItems: { 'a b:c,d%': -5 },
    earnedBadges: { gone: [0, -2] },
    finds: ['1969-12-31', '1970-01-01', '2999-12-31'].reduce(
      withDayOfCare,
      noFinds,
    ),
  };
  expect(unpack(copyOf(pack(records)))).toEqual(records);
});

import { liveThrough } from '../../dev/samples';
import { motifs } from '../../src/scenery/motifs';
import { bodyColors } from '../../src/character/outfits/colors';
import { glasses } from '../../src/character/outfits/glasses';
import { scarves } from '../../src/character/outfits/scarves';
import { badges } from '../../src/content/badges';
import { items, itemsIn } from '../../src/content/items';
import { keepsakes } from '../../src/content/keepsakes';
import { routines, steps } from '../../src/content/routines';
import { range } from '../../src/utils/numbers';
import { momentOf } from '../support/testPhone';

const distinct = (rows, field) => new Set(rows.map(row => row[field])).size;

test.each(Object.entries({ items, badges, routines, steps }))(
  '%s have ids of their own',
  (_, rows) => {
    expect(distinct(rows, 'id')).toBe(rows.length);
  },
);

test.each(Object.entries({ color: bodyColors, scarf: scarves, glasses }))(
  'the %s slot has 12 or more items, each drawn',
  (slot, drawings) => {
    expect(itemsIn(slot).map(item => item.id)).toEqual(Object.keys(drawings));
    expect(itemsIn(slot).length).toBeGreaterThanOrEqual(12);
  },
);

test.each(Object.entries({ badges, keepsakes }))(
  '%s each have a picture of their own',
  (_, rows) => {
    expect(rows.filter(row => !motifs[row.motif])).toEqual([]);
    expect(distinct(rows, 'motif')).toBe(rows.length);
  },
);

test.each([
  ['totalSessions', 1],
  ['totalSessions', 7],
  ['totalSessions', 30],
  ['levelReached', 10],
  ['eyeLevelCount', 10],
  ['categoryTried', 5],
])('there is a badge for %s %i', (conditionType, threshold) => {
  expect(badges).toContainEqual(
    expect.objectContaining({ conditionType, threshold }),
  );
});

test('each level from 2 to 30 brings a keepsake', () => {
  expect(keepsakes.map(keepsake => keepsake.level)).toEqual(
    range(29).map(index => index + 2),
  );
});

describe('a year of one minute a day, buying the cheapest item when able', () => {
  const days = [];
  liveThrough(momentOf('2028-01-01T09:00'), {
    days: 365,
    isShopper: true,
    onDay: records => days.push(records),
  });

  test('brings something new at least weekly for 90 days', () => {
    const counts = days.map(
      ({ progress, ownedItems, earnedBadges }) =>
        progress.level + Object.keys({ ...ownedItems, ...earnedBadges }).length,
    );
    expect(
      range(90 - 7).filter(day => counts[day + 7] === counts[day]),
    ).toEqual([]);
  });

  test('leaves something still to want', () => {
    expect(Object.keys(days.at(-1).ownedItems).length).toBeLessThan(
      items.length,
    );
  });
});

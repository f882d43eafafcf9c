import fc from 'fast-check';
import { itemById, items } from '../../src/content/items';
import { routines } from '../../src/content/routines';
import { planReminders } from '../../src/rules/reminderTimes';
import { timeOf } from '../../src/utils/calendar';
import { sum } from '../../src/utils/numbers';
import { createTestPhone, doSession, SEED } from '../support/testPhone';

const anyItem = fc.constantFrom(...items.filter(item => item.price <= 60));
const anyTime = fc.nat(95).map(quarter => timeOf(quarter * 15));
const event = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...values),
});

const anyEvent = fc.oneof(
  event(40, 'care', fc.constantFrom(...routines.map(({ id }) => id))),
  event(25, 'care', fc.constant('eye-level')),
  event(10, 'purchase', anyItem),
  event(8, 'toggleWorn', anyItem),
  event(
    3,
    'changeReminders',
    fc.record({ windowStart: anyTime, windowEnd: anyTime }),
  ),
  event(2, 'switchHaptics', fc.boolean()),
  event(6, 'restart'),
  event(
    8,
    'travel',
    fc.integer({ min: -80, max: 120 }),
    fc.constantFrom(-720, -300, 0, 345, 540, 840),
  ),
  event(1, 'eraseEverything'),
);

const expectSoundBooks = ({ progress, settings, sessions, ownedItems }) => {
  const total = (rows, field) => sum(rows.map(row => row[field]));
  const owned = ownedItems.map(({ itemId, equipped }) => ({
    ...itemById(itemId),
    equipped,
  }));
  const wornSlots = owned.filter(item => item.equipped).map(item => item.slot);

  expect(progress.coins).toBe(
    total(sessions, 'coinsGained') - total(owned, 'price'),
  );
  expect(progress.coins).toBeGreaterThanOrEqual(0);
  expect(progress.xp).toBe(total(sessions, 'xpGained'));
  expect(progress.totalSessions).toBe(sessions.length);
  expect(wornSlots).toEqual([...new Set(wornSlots)]);
  expect(planReminders(settings)).toMatchObject({ isClipped: false });
  for (const date of new Set(sessions.map(session => session.localDate))) {
    const day = sessions.filter(session => session.localDate === date);
    expect(total(day, 'xpGained')).toBeLessThanOrEqual(60);
    expect(total(day, 'coinsGained')).toBeLessThanOrEqual(30);
    expect(
      day.filter(({ kind, xpGained }) => kind === 'eyeLevel' && xpGained)
        .length,
    ).toBeLessThanOrEqual(3);
  }
};

const live = events => {
  const { launch, stored, setClock, device } = createTestPhone();
  let store = launch();

  for (const [name, ...values] of events) {
    const before = store.getState().records;
    if (name === 'care') {
      doSession(store, ...values);
      expect(
        store
          .getState()
          .outcome.badgeIds.filter(id => id in before.earnedBadges),
      ).toEqual([]);
    } else if (name === 'restart') {
      store = launch();
      expect(store.getState().records).toEqual(before);
    } else if (name === 'travel') {
      const [hours, zone] = values;
      const wall = new Date(
        device.clock.now().epochMs + (hours * 60 + zone) * 60_000,
      );
      setClock(wall.toISOString().slice(0, -1), zone);
    } else if (name === 'eraseEverything') {
      expectSoundBooks(stored());
      store.actions.eraseEverything();
      continue;
    } else {
      store.actions[name](...values);
    }
    const after = store.getState().records;
    expect(after.progress.level).toBeGreaterThanOrEqual(before.progress.level);
    expect(after.earnedBadges).toMatchObject(before.earnedBadges);
  }
  expectSoundBooks(stored());
};

test('the books balance through any life', () => {
  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 150, size: 'max' }), live),
    { seed: SEED, numRuns: 150 },
  );
});

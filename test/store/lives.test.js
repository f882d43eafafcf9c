import fc from 'fast-check';
import { itemById } from '../../src/content/items';
import { planReminders } from '../../src/rules/reminderTimes';
import { selectStreak } from '../../src/store/selectors';
import { addDays } from '../../src/utils/calendar';
import { sum } from '../../src/utils/numbers';
import { anyEvent, careOverMidnight, travel } from '../support/lives';
import { createTestPhone, doSession, SEED } from '../support/testPhone';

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
  const testPhone = createTestPhone();
  const { launch, stored } = testPhone;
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
    } else if (name === 'careOverMidnight') {
      careOverMidnight(store, testPhone);
    } else if (name === 'restart') {
      store = launch();
      expect(store.getState().records).toEqual(before);
    } else if (name === 'travel') {
      travel(testPhone, ...values);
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

const anyError = (min, max) =>
  fc
    .tuple(fc.integer({ min, max }), fc.constantFrom(-1, 1))
    .map(([days, sign]) => days * sign);
const NEAR_DAYS = 5;
const nearError = anyError(1, NEAR_DAYS);
const farError = anyError(100, 9000);

// A real day's sessions: how many days wrong the clock is for each. Alone in its
// day, a near error cannot be told from a missed day or from travel.
const anyRightDay = fc.constantFrom([], [0], [0], [0, 0], ['midnight']);
const anyDay = fc.oneof(
  { weight: 4, arbitrary: anyRightDay },
  fc.tuple(farError),
  fc.tuple(farError, fc.constant(0)),
  fc.tuple(fc.constant(0), fc.oneof(nearError, farError)),
);

/** Gives `check` the shown and the true streak each morning, on a right clock. */
const liveDays = check => days => {
  const testPhone = createTestPhone();
  const { launch, setClock, phone } = testPhone;
  const store = launch();
  let trueStreak = 0;
  let latestNearDay = 0;

  days.forEach((errors, day) => {
    const setError = error =>
      setClock(`${addDays('2027-03-10', day + error)}T09:00`);
    setError(0);
    store.actions.refresh();
    check(selectStreak(store.getState()), trueStreak);
    check(phone.widget.streak, trueStreak);
    for (const error of errors) {
      if (error === 'midnight') {
        careOverMidnight(store, testPhone);
      } else {
        setError(error);
        doSession(store);
      }
    }
    // Until a run has met a right clock, nothing says on which dates it lies.
    // One begun just behind an earlier session waits for it, as after travel.
    const isDated =
      trueStreak > 0 ||
      (day >= latestNearDay &&
        errors.some(error => [0, 'midnight'].includes(error)));
    latestNearDay = Math.max(
      latestNearDay,
      ...errors.filter(error => error <= NEAR_DAYS).map(error => day + error),
    );
    trueStreak = errors.length > 0 && isDated ? trueStreak + 1 : 0;
  });
};

const inAnyLife = (day, check) =>
  fc.assert(
    fc.property(fc.array(day, { maxLength: 40, size: 'max' }), liveDays(check)),
    { seed: SEED, numRuns: 100 },
  );

test('on a right clock the streak is exact, with care begun just before midnight too', () => {
  inAnyLife(anyRightDay, (shown, real) => expect(shown).toBe(real));
});

test('no day of a streak is lost to wrong clocks', () => {
  inAnyLife(anyDay, (shown, real) =>
    expect(shown).toBeGreaterThanOrEqual(real),
  );
});

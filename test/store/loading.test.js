import { itemById } from '../../src/content/items';
import { seal } from '../../src/store/storage/envelope';
import { FORMAT_VERSION } from '../../src/store/storage/migrations';
import { copyOf, createTestPhone, doSession } from '../support/testPhone';
import formatOne from './fixtures/format-1.json';

const NEWER = {
  document: seal({ version: FORMAT_VERSION + 1, sequence: 0, records: {} }),
};

test('records of format 1 open whole', () => {
  const { launch, stored } = createTestPhone({ files: copyOf(formatOne) });
  const { isLoaded, records } = launch().getState();

  expect(isLoaded).toBe(true);
  expect(records).toMatchObject({
    progress: {
      xp: 65,
      level: 2,
      coins: 8,
      currentStreak: 2,
      longestStreak: 2,
      lastCareDate: '2027-02-01',
      totalSessions: 5,
      welcomeShownForDate: null,
    },
    settings: {
      safetyAcknowledged: true,
      remindersOn: true,
      remindersPerDay: 3,
      windowStart: '10:00',
      windowEnd: '19:30',
      reminderWeekdays: [1, 2, 3, 4, 5],
      hapticsOn: false,
    },
    outfit: { color: null, scarf: 'coral', glasses: null },
    tallies: {
      firstCareDate: '2027-01-31',
      careDays: 2,
      careSeconds: 375,
      eyeLevelCount: 1,
      categoriesTried: ['neck'],
    },
  });
  expect(stored().ownedItems.map(item => item.itemId)).toEqual([
    'sakura',
    'coral',
  ]);
  expect(stored().earnedBadges).toHaveLength(5);
  expect(stored().sessions.map(session => session.routineId)).toEqual([
    'daily-minute',
    'thorough',
    'neck-desk',
    'eye-level',
    'thorough',
  ]);
});

describe.each([
  [
    'both copies damaged',
    { 'records-a': { document: '1 {}' }, 'records-b': { document: 'x' } },
  ],
  ['files that read as empty', { 'records-a': {}, 'records-b': {} }],
  ['a newer first copy', { 'records-a': NEWER }],
  ['a newer second copy', { 'records-b': NEWER }],
])('with %s', (_, damage) => {
  const files = { ...formatOne, ...damage };

  test('nothing loads and nothing is written', async () => {
    const { launch, storage, phone } = createTestPhone({
      files: copyOf(files),
    });
    const store = launch();
    await store.actions.refresh();
    expect(doSession(store)).toBe(false);
    expect(store.getState().isLoaded).toBe(false);
    expect(storage.files).toEqual(files);
    expect(phone.widget).toBeNull();
  });

  test('starting over works', () => {
    const { launch } = createTestPhone({ files: copyOf(files) });
    launch().actions.eraseEverything();
    expect(launch().getState()).toMatchObject({
      isLoaded: true,
      records: { progress: { xp: 0 } },
    });
  });
});

test('a first launch that was cut off is still a first launch', () => {
  expect(
    createTestPhone({ files: { 'records-a': { document: '12 {"ver' } } })
      .launch()
      .getState().isLoaded,
  ).toBe(true);
});

test('deleting leaves only what a first launch writes, and resets reminders and widget', async () => {
  const fresh = createTestPhone();
  fresh.launch();
  const { document } = fresh.storage.files['records-a'];
  const { launch, storage, phone } = createTestPhone({
    files: copyOf(formatOne),
  });
  const { actions } = launch();
  await actions.refresh();
  expect(phone.reminders).toHaveLength(3);

  actions.eraseEverything();
  await new Promise(setImmediate);
  expect(Object.values(storage.files).flatMap(Object.values)).toEqual([
    document,
    document,
  ]);
  expect(phone.reminders).toEqual([]);
  expect(phone.widget).toMatchObject({
    neckStage: 0,
    streak: 0,
    lastCareDate: null,
  });
});

test('ids that the content no longer has are kept', () => {
  const { launch, stored } = createTestPhone({
    records: {
      progress: { coins: 10 },
      ownedItems: [{ itemId: 'gone' }],
      earnedBadges: [{ badgeId: 'gone' }],
    },
  });
  const store = launch();
  doSession(store);
  store.actions.purchase(itemById('sakura'));
  expect(stored()).toMatchObject({
    ownedItems: [{ itemId: 'gone' }, { itemId: 'sakura' }],
    earnedBadges: [{ badgeId: 'gone' }, { badgeId: 'care-1' }],
  });
});

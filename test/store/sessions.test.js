import { selectStreak } from '../../src/store/selectors';
import { range } from '../../src/utils/numbers';
import {
  beginSession,
  createTestPhone,
  doSession,
  failWrites,
} from '../support/testPhone';

const start = options => {
  const testPhone = createTestPhone(options);
  return { ...testPhone, store: testPhone.launch() };
};

const streakOf30 = lastCareDate => ({
  records: { progress: { currentStreak: 30, lastCareDate } },
});

test("a day's last minute counts once, for that day, and keeps the streak", () => {
  const { store, stored, setClock, phone } = start(streakOf30('2027-03-30'));
  setClock('2027-03-31T23:59:30');
  const begun = beginSession(store);
  setClock('2027-04-01T00:00:33');
  store.actions.finishSession(begun);

  expect(stored().sessions).toEqual([
    {
      id: expect.stringMatching(
        /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
      ),
      routineId: 'daily-minute',
      kind: 'routine',
      startedAt: '2027-03-31T14:59:30.000Z',
      completedAt: '2027-03-31T15:00:33.000Z',
      localDate: '2027-03-31',
      localTime: '24:00',
      xpGained: 10,
      coinsGained: 5,
    },
  ]);
  expect(phone.widget).toMatchObject({
    streak: 31,
    lastCareDate: '2027-03-31',
  });
  expect(stored().earnedBadges).toMatchObject([{ localDate: '2027-03-31' }]);

  doSession(store);
  expect(phone.widget.streak).toBe(32);
});

test.each`
  when                                        | caredOn                     | ends             | date
  ${'at 00:10'}                               | ${[]}                       | ${'11T00:10:00'} | ${'10'}
  ${'after 00:10'}                            | ${[]}                       | ${'11T00:10:01'} | ${'11'}
  ${'just past a later midnight'}             | ${[]}                       | ${'13T00:01'}    | ${'13'}
  ${'on a clock set back'}                    | ${[]}                       | ${'09T00:01'}    | ${'09'}
  ${'after a day that had care'}              | ${['10']}                   | ${'11T00:01'}    | ${'11'}
  ${'after care that only the history knows'} | ${['10', '20', '21', '22']} | ${'11T00:01'}    | ${'11'}
`(
  'begun late on the 10th and ended $when, a session belongs to day $date',
  ({ caredOn, ends, date }) => {
    const { store, stored, setClock } = start();
    for (const day of caredOn) {
      setClock(`2027-03-${day}T09:00`);
      doSession(store);
    }
    setClock('2027-03-10T23:59:30');
    const begun = beginSession(store);
    setClock(`2027-03-${ends}`);
    store.actions.finishSession(begun);
    expect(stored().sessions.find(({ id }) => id === begun.id).localDate).toBe(
      `2027-03-${date}`,
    );
  },
);

test.each(['2001-01-01T09:00', '2037-03-10T09:00'])(
  'after a session on a clock at %s, Home and the widget show the kept run',
  async wrong => {
    const { store, launch, setClock, phone } = start(streakOf30('2027-03-09'));
    setClock(wrong);
    doSession(store);
    setClock('2027-03-10T09:05');
    const relaunched = launch();
    await relaunched.actions.refresh();
    expect(selectStreak(relaunched.getState())).toBe(30);
    expect(phone.widget).toMatchObject({
      streak: 30,
      lastCareDate: '2027-03-09',
    });
    doSession(relaunched);
    expect(phone.widget).toMatchObject({
      streak: 31,
      lastCareDate: '2027-03-10',
    });
  },
);

test("a day's last minute keeps the streak though a fast clock had been to that date", () => {
  const { store, setClock, phone } = start(streakOf30('2027-03-09'));
  for (const wall of ['2027-03-11T09:00', '2027-03-10T09:00']) {
    setClock(wall);
    doSession(store);
  }
  setClock('2027-03-11T23:59:30');
  const begun = beginSession(store);
  setClock('2027-03-12T00:00:33');
  store.actions.finishSession(begun);
  expect(phone.widget.streak).toBe(32);
});

test('a repeated completion is recorded and rewarded once', () => {
  const { store, stored } = start();
  const begun = beginSession(store);
  store.actions.finishSession(begun);
  store.actions.finishSession(begun);
  expect(stored().progress).toMatchObject({ xp: 10, totalSessions: 1 });
});

test('returning to a recent date does not open its cap again', () => {
  const { store, stored, setClock } = start();
  range(3).forEach(() => doSession(store, 'thorough'));
  setClock('2027-03-11T01:00');
  doSession(store);
  setClock('2027-03-10T08:00', -600);
  doSession(store);
  expect(stored().progress).toMatchObject({
    xp: 70,
    totalSessions: 5,
    currentStreak: 2,
    lastCareDate: '2027-03-11',
  });
  expect(store.getState().records.tallies.careDays).toBe(2);
});

test('eye-level successes past the third still count for badges', () => {
  const { store, stored } = start();
  range(10).forEach(() => doSession(store, 'eye-level'));
  expect(stored().progress).toMatchObject({
    xp: 15,
    coins: 9,
    totalSessions: 10,
  });
  expect(store.getState().outcome.badgeIds).toEqual(['gaze-10']);
});

test('the Home routines are not one of the five areas', () => {
  const { store } = start();
  [
    'daily-minute',
    'thorough',
    'neck-desk',
    'neck-train',
    'shoulders-desk',
    'posture-desk',
    'rest-desk',
  ].forEach(id => doSession(store, id));
  expect(store.getState().records.earnedBadges).not.toHaveProperty('areas-5');
  doSession(store, 'habit-desk');
  expect(store.getState().outcome.badgeIds).toEqual(['areas-5']);
});

test('a log that refuses rows stops no progress, and gets them when it recovers', () => {
  const { store, storage } = start();
  const mend = failWrites(storage, /sessions/);
  expect(range(3).map(() => doSession(store))).toEqual([true, true, true]);
  expect(store.actions.readMonth('2027-03')).toHaveLength(3);
  mend();
  doSession(store);
  expect(Object.keys(storage.files['sessions-2027-03'])).toHaveLength(3);
  expect(store.actions.readMonth('2027-03')).toHaveLength(4);
});

test('a damaged row of history costs that row alone', () => {
  const { store, storage } = start();
  range(3).forEach(() => doSession(store));
  Object.assign(storage.files['sessions-2027-03'], {
    torn: '{"id":',
    empty: 'null',
    odd: '7',
  });
  expect(store.actions.readMonth('2027-03')).toHaveLength(3);
});

test('launch opens no history, and a month opens only its own file', () => {
  const { store, storage, launch, setClock } = start();
  for (const month of ['01', '02', '03', '04']) {
    setClock(`2027-${month}-10T09:00`);
    doSession(store);
  }
  const open = jest.spyOn(storage, 'open');
  const relaunched = launch();
  expect(open.mock.calls.flat()).toEqual(['records-a', 'records-b']);
  open.mockClear();
  relaunched.actions.readMonth('2027-02');
  expect(open.mock.calls.flat()).toEqual(['sessions-2027-02']);
});

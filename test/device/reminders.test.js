import { Platform } from 'react-native';
import { WIDGET_LINK } from '../../src/constants/links';
import { openLink } from '../../src/device/links';
import { createMemoryScheduler } from '../support/memoryScheduler';
import {
  fireAlarms,
  MINUTE_MS,
  nativeNotifee,
  os,
} from '../support/notifeeModel';
import {
  alarmTimes,
  epochMsOf,
  launch,
  passUntil,
  reminders,
  sendEvent,
  setInFront,
  settle,
  sounds,
} from '../support/reminderPhone';
import { doSession } from '../support/testPhone';

jest.mock('../../src/device/links', () => ({ openLink: jest.fn() }));

const PRESS = 1;
const inMemory = createMemoryScheduler();
const rows = () => [...os.rows.values()];

const careAt = async (wall, store) => {
  await passUntil(wall);
  doSession(store);
  await settle();
};

beforeEach(() => openLink.mockClear());

describe.each([
  ['notifee', reminders, alarmTimes, () => (os.status = 0)],
  [
    'in-memory',
    inMemory,
    () => inMemory.times,
    () => (inMemory.answer = 'denied'),
  ],
])('the %s ReminderScheduler', (_, scheduler, scheduledTimes, deny) => {
  test('answers granted or denied', async () => {
    const answers = () =>
      Promise.all([scheduler.requestPermission(), scheduler.getPermission()]);
    expect(await answers()).toEqual(['granted', 'granted']);
    deny();
    expect(await answers()).toEqual(['denied', 'denied']);
  });

  test('holds exactly the last plan, with or without a cancel before it', async () => {
    await scheduler.schedule(['08:00', '09:00', '10:00', '11:00', '12:00']);
    await scheduler.cancelAll();
    await scheduler.schedule(['10:30', '13:30', '16:30']);
    await settle();
    expect(scheduledTimes()).toEqual(['10:30', '13:30', '16:30']);
    await scheduler.schedule(['12:00']);
    expect(scheduledTimes()).toEqual(['12:00']);
    await scheduler.cancelAll();
    expect(scheduledTimes()).toEqual([]);
  });
});

test('permission that was never asked for is not granted', async () => {
  os.status = -1;
  expect(await reminders.getPermission()).toBe('denied');
});

test('reminders repeat on inexact alarms, with varied words', async () => {
  await reminders.schedule(['10:30', '13:30', '16:30']);
  const [count, repeatFrequency] = Platform.select({
    android: [3, 1],
    ios: [21, 2],
  });
  expect(rows().map(row => row.trigger)).toMatchObject(
    Array(count).fill({ repeatFrequency, alarmManager: { type: 1 } }),
  );
  expect(
    new Set(
      rows()
        .slice(0, 3)
        .map(row => row.notice.body),
    ).size,
  ).toBe(3);
});

describe('care', () => {
  test("quiets the day's only reminder, also after a restart", async () => {
    const { store, restart } = await launch();
    await careAt('03-10T09:10', store);
    await restart();
    await passUntil('03-11T23:00');
    expect(sounds()).toEqual(['03-11T13:30']);
  });

  test.each([
    ['12:29', ['10:30', '13:30', '16:30']],
    ['12:30', ['10:30', '16:30']],
  ])('at %s leaves %j of three', async (time, left) => {
    const { store } = await launch({ remindersPerDay: 3 });
    await careAt(`03-10T${time}`, store);
    await passUntil('03-10T23:00');
    expect(sounds()).toEqual(left.map(heard => `03-10T${heard}`));
  });

  test('that quiets five leaves every later one for six weeks, with the app unopened', async () => {
    const { store } = await launch({ remindersPerDay: 5, windowEnd: '10:00' });
    await careAt('03-10T09:00', store);
    await passUntil('04-21T23:00');
    expect([sounds()[0], sounds().length]).toEqual(['03-11T09:06', 5 * 42]);
  });

  test('clears a reminder on show', async () => {
    const { store } = await launch();
    await passUntil('03-10T13:35');
    expect(os.shown.size).toBe(1);
    await careAt('03-10T13:36', store);
    expect(os.shown.size).toBe(0);
  });
});

test('with the app in front, a reminder is neither heard nor left on show', async () => {
  await launch();
  await setInFront(true);
  await passUntil('03-10T13:31');
  expect([sounds(), os.shown.size]).toEqual([[], 0]);
});

test('a renewal that is frozen at any call leaves the reminders set', async () => {
  const { actions } = await launch();
  for (const call of [
    'getTriggerNotificationIds',
    'createTriggerNotification',
  ]) {
    const frozen = jest
      .spyOn(nativeNotifee, call)
      .mockReturnValue(new Promise(() => {}));
    actions.refresh();
    await settle();
    expect(frozen).toHaveBeenCalled();
    expect(alarmTimes()).toEqual(['13:30']);
    frozen.mockRestore();
    await jest.runAllTimersAsync();
  }
});

test("a tap is handed over once, as the widget's link", async () => {
  await launch();
  await passUntil('03-10T13:31');
  const [notification] = os.shown.values();
  os.intent = { notification };
  os.tap = { notification, pressAction: notification.android?.pressAction };
  await sendEvent(PRESS, notification);
  for (const isInFront of [true, false, true]) {
    await setInFront(isInFront);
  }
  expect(openLink.mock.calls).toEqual([[WIDGET_LINK]]);
});

if (Platform.OS === 'android') {
  describe.each([24, 36])('on API level %i', apiLevel => {
    test.each([
      [29, ['03-10T21:59']],
      [30, []],
      [569, []],
    ])(
      'the alarm for 21:30, %i minutes late, sounds at %j',
      async (late, heard) => {
        Object.assign(os, { apiLevel, latenessMs: () => late * MINUTE_MS });
        await launch({ windowStart: '21:00', windowEnd: '22:00' });
        await passUntil('03-11T08:00');
        expect([sounds(), os.shown.size]).toEqual([heard, heard.length]);
      },
    );
  });

  test('a reminder is merely silent if JavaScript never runs', async () => {
    await launch();
    os.nowMs = epochMsOf('03-10T13:30');
    fireAlarms();
    expect([sounds(), os.shown.size]).toEqual([[], 1]);
  });

  test('three zones west with the app closed, it sounds once, at its time', async () => {
    await launch();
    os.offsetAt = () => 360;
    await passUntil('03-10T23:00');
    expect(sounds()).toEqual(['03-10T13:30']);
  });

  test.each(['reminders', 'late-reminders'])(
    'blocking the channel %s switches reminders off, unheard',
    async channel => {
      const { stored, actions } = await launch();
      os.blockedChannel = channel;
      await passUntil('03-10T13:31');
      expect([sounds(), alarmTimes()]).toEqual([[], []]);
      await actions.switchReminders(true);
      expect(stored().settings).toMatchObject({
        remindersOn: false,
        remindersBlocked: true,
      });
    },
  );

  test('a tap with no press event is found at launch, and so is the next', async () => {
    await launch();
    const { notice: notification } = rows()[0];
    os.intent = { notification };
    await setInFront(true);
    expect(openLink).toHaveBeenCalledTimes(1);
    await setInFront(false);
    os.tap = { notification, pressAction: notification.android.pressAction };
    await setInFront(true);
    expect(openLink).toHaveBeenCalledTimes(2);
  });
}

import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { minutesIntoDay, timeOf } from '../../src/utils/calendar';
import { createMemoryScheduler } from '../support/memoryScheduler';
import { momentOf } from '../support/testPhone';

const phone = { status: 1, utcOffsetMin: 540, pending: new Map() };
const settings = async () => ({ authorizationStatus: phone.status });

NativeModules.MebukubiPhone = { utcOffsetMinutes: () => phone.utcOffsetMin };
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener: () => {},
  removeListeners: () => {},
  requestPermission: settings,
  getNotificationSettings: settings,
  createChannels: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  createTriggerNotification: async (notification, trigger) =>
    phone.pending.set(notification.id, { ...notification, ...trigger }),
  getTriggerNotificationIds: () =>
    new Promise(setImmediate).then(() => [...phone.pending.keys()]),
};

// As on Android, the answer comes before the rows are gone.
const cancelLate = async ids => {
  setImmediate(() => ids.forEach(id => phone.pending.delete(id)));
};
Object.assign(NativeModules.NotifeeApiModule, {
  cancelAllNotificationsWithIds: cancelLate,
  cancelTriggerNotificationsWithIds: cancelLate,
});

const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { reminders, watchDeliveries } = require('../../src/device/reminders');

const pending = () => [...phone.pending.values()];
const pendingTimes = () =>
  pending().map(({ timestamp }) =>
    timeOf(minutesIntoDay({ ...phone, epochMs: timestamp })),
  );
const setTime = time =>
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(momentOf(`2027-03-10T${time}`).epochMs);

beforeEach(() => {
  Object.assign(phone, { status: 1, utcOffsetMin: 540, pending: new Map() });
  setTime('12:00');
});

const inMemory = createMemoryScheduler();

describe.each([
  ['notifee', reminders, pendingTimes, () => (phone.status = 0)],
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

  test('holds exactly what was scheduled since the last cancel', async () => {
    await scheduler.schedule(['08:00', '09:00', '10:00', '11:00', '12:00']);
    await scheduler.cancelAll();
    await scheduler.schedule(['10:30', '13:30', '16:30']);
    await new Promise(setImmediate);
    expect(scheduledTimes()).toEqual(['10:30', '13:30', '16:30']);
    await scheduler.cancelAll();
    expect(scheduledTimes()).toEqual([]);
  });
});

test('permission that was never asked for is not granted', async () => {
  phone.status = -1;
  expect(await reminders.getPermission()).toBe('denied');
});

test('reminders repeat daily on inexact alarms, with varied words, and open the app', async () => {
  await reminders.schedule(['10:30', '13:30', '16:30']);
  expect(pending()).toMatchObject(
    Array(3).fill({ repeatFrequency: 1, alarmManager: { type: 1 } }),
  );
  expect(new Set(pending().map(({ body }) => body)).size).toBe(3);
  expect(pending()[0][Platform.OS]).toMatchObject(
    Platform.select({
      android: { pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    }),
  );
});

test('the largest plan is 30 weekly repeats, under the limit of both platforms', async () => {
  await reminders.schedule(
    ['08:00', '09:00', '12:00', '15:00', '18:00'],
    [1, 2, 3, 4, 5, 6],
  );
  expect(pending()).toMatchObject(Array(30).fill({ repeatFrequency: 2 }));
});

test('a reminder that Android could deliver after 22:00 makes no sound there', async () => {
  await reminders.schedule(['20:59', '21:00']);
  expect(pending().map(({ android }) => android?.channelId)).toEqual(
    Platform.select({
      android: ['reminders', 'late-reminders'],
      ios: [undefined, undefined],
    }),
  );
});

describe('a delivery', () => {
  const EVENT = 'app.notifee.notification-event';
  const { cancelDisplayedNotifications } = NativeModules.NotifeeApiModule;
  let onRenewed;
  watchDeliveries(() => reminders.schedule(['10:30']).then(onRenewed));

  const deliver = () =>
    new Promise(renewed => {
      onRenewed = renewed;
      const headless = headlessTasks.mock.calls.find(
        ([name]) => name === EVENT,
      )?.[1]();
      Platform.OS === 'android'
        ? headless({ type: 3 })
        : DeviceEventEmitter.emit(EVENT, { type: 3 });
    });

  test.each([
    ['21:59', 0],
    ['22:00', 1],
    ['06:59', 1],
    ['07:00', 0],
  ])('at %s is withdrawn %i times', async (time, count) => {
    cancelDisplayedNotifications.mockClear();
    setTime(time);
    await deliver();
    expect(cancelDisplayedNotifications).toHaveBeenCalledTimes(count);
  });

  test('after a change of zone restores the local time', async () => {
    await reminders.schedule(['10:30']);
    phone.utcOffsetMin = 360;
    expect(pendingTimes()).toEqual(['07:30']);
    await deliver();
    expect(pendingTimes()).toEqual(['10:30']);
  });
});

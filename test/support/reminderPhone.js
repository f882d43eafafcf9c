import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { appState } from '../../src/device/appState';
import { createAppStore } from '../../src/store/createAppStore';
import {
  fireAlarms,
  MINUTE_MS,
  nativeNotifee,
  os,
  resetOs,
  wallMsAt,
} from './notifeeModel';
import { createTestPhone, momentOf } from './testPhone';

const EVENT = 'app.notifee.notification-event';
const DELIVERED = 3;

NativeModules.MebukubiPhone = { utcOffsetMinutes: ms => os.offsetAt(ms) };
NativeModules.NotifeeApiModule = nativeNotifee;

const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { clock } = require('../../src/device/clock');
const { watchReminders } = require('../../src/device/reminderEvents');
export const { reminders } = require('../../src/device/reminders');
const notifee = require('@notifee/react-native').default;
const taskNamed = Object.fromEntries(headlessTasks.mock.calls);

let onAppState;
let stopListening;

export const epochMsOf = wall => momentOf(`2027-${wall}`).epochMs;

beforeEach(() => {
  jest.restoreAllMocks();
  resetOs(epochMsOf('03-10T09:00'));
  jest.spyOn(appState, 'isActive').mockImplementation(() => os.isInFront);
  jest.spyOn(appState, 'subscribe').mockImplementation(listener => {
    onAppState = listener;
  });
  jest.useFakeTimers({ doNotFake: ['Date', 'setImmediate'] });
  jest.spyOn(Date, 'now').mockImplementation(() => os.nowMs);
});

/** Lets whatever the app has begun run to its end. */
export const settle = async () => {
  for (let turn = 0; turn < 12; turn++) {
    await new Promise(setImmediate);
  }
};

export const sendEvent = async (type, notification) => {
  const event = { type, detail: { notification } };
  if (Platform.OS === 'android' && !os.isInFront) {
    taskNamed[EVENT]()(event);
  } else {
    DeviceEventEmitter.emit(EVENT, event);
  }
  await settle();
};

export const setInFront = async isInFront => {
  os.isInFront = isInFront;
  onAppState?.(isInFront);
  await settle();
};

/** The real store and adapter on the model, wired as index.js wires them. */
export const launch = async settings => {
  const testPhone = createTestPhone({
    records: { settings: { remindersOn: true, ...settings } },
  });
  const device = { ...testPhone.device, clock, reminders };
  const restart = async () => {
    const store = createAppStore(device);
    const listen = jest.spyOn(notifee, 'onForegroundEvent');
    stopListening?.();
    watchReminders(store.actions);
    stopListening = listen.mock.results.at(-1).value;
    await store.actions.refresh();
    return { store, actions: store.actions, stored: testPhone.stored, restart };
  };
  return restart();
};

/** Returns whether that woke the app. */
export const passMinute = async () => {
  os.nowMs += MINUTE_MS;
  fireAlarms();
  const isWoken = os.deliveries.length > 0;
  while (os.deliveries.length > 0) {
    await sendEvent(DELIVERED, os.deliveries.shift());
  }
  return isWoken;
};

export const passUntil = async wall => {
  const endMs = epochMsOf(wall);
  while (os.nowMs < endMs) {
    await passMinute();
  }
};

const wallOf = epochMs =>
  new Date(wallMsAt(epochMs)).toISOString().slice(5, 16);

/** When each sound was made, as 'MM-DDTHH:mm'. */
export const sounds = () => os.sounds.map(wallOf);

/** The distinct times of day that have an alarm. */
export const alarmTimes = () =>
  [
    ...new Set([...os.rows.values()].map(({ atMs }) => wallOf(atMs).slice(-5))),
  ].sort();

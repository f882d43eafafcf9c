import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createTestPhone } from '../support/testPhone';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock(
  'react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo',
);
jest.unmock('react-native/Libraries/Linking/Linking');
jest.unmock('react-native/Libraries/Vibration/Vibration');

jest.mock('expo-file-system', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));

const calls = [];
const recorded =
  (name, result) =>
  (...args) => {
    calls.push([name, ...args]);
    return result;
  };
const emitter = { addListener: () => {}, removeListeners: () => {} };
const linking = {
  ...emitter,
  getInitialURL: async () => 'mebukubi://minute',
  openSettings: recorded('openSettings'),
};
const CAPTURE = Platform.select({
  android: 'file:///cache/card.png',
  ios: '/cache/card.png',
});

Object.assign(NativeModules, {
  MebukubiPhone: {
    utcOffsetMinutes: () => 345,
    writeWidgetSnapshot: recorded('writeWidgetSnapshot'),
    prepareVoice: jest.fn(),
    speak: recorded('speak'),
    silence: recorded('silence'),
    ...Platform.select({
      android: { shareFile: recorded('shareFile') },
      ios: { pulse: recorded('pulse') },
    }),
  },
  AccessibilityInfo: {
    isReduceMotionEnabled: () => {},
    isTouchExplorationEnabled: answer => answer(true),
    announceForAccessibility: recorded('announce'),
  },
  AccessibilityManager: {
    getCurrentReduceMotionState: () => {},
    getCurrentVoiceOverState: answer => answer(true),
    announceForAccessibilityWithOptions: recorded('announce'),
  },
  ActionSheetManager: {
    showShareActionSheetWithOptions: (options, fail, close) =>
      close(recorded('shareSheet', false)(options)),
  },
  AppState: {
    ...emitter,
    getConstants: () => ({ initialAppState: 'inactive' }),
    getCurrentAppState: () => {},
  },
  IntentAndroid: linking,
  LinkingManager: linking,
  NotifeeApiModule: emitter,
  RNSensorsAccelerometer: emitter,
  RNBootSplash: { hide: recorded('hideSplash', Promise.resolve()) },
  RNViewShot: { captureRef: recorded('capture', Promise.resolve(CAPTURE)) },
  Vibration: { vibrate: recorded('vibrate') },
});

global.expo = { modules: { ExpoKeepAwake: {} }, EventEmitter: class {} };

const { device } = require('../../src/device');

const settle = () => new Promise(setImmediate);

beforeEach(() => {
  calls.length = 0;
});

test('the clock takes its zone from the phone', () => {
  expect(device.clock.now().utcOffsetMin).toBe(345);
});

test('a pulse is short on both platforms', () => {
  device.haptics.pulse();
  expect(calls).toEqual([
    Platform.select({ android: ['vibrate', 40], ios: ['pulse'] }),
  ]);
});

test('the widget is handed one JSON string', () => {
  device.widget.write({ streak: 3, lastCareDate: null });
  expect(calls).toEqual([
    ['writeWidgetSnapshot', '{"streak":3,"lastCareDate":null}'],
  ]);
});

test('sharing sends a 1200-pixel PNG file, and dismissing the sheet is no failure', async () => {
  await device.sharing.shareView(7);
  const size = Platform.select({ android: 1200, ios: 600 });
  expect(calls).toMatchObject([
    [
      'capture',
      7,
      { format: 'png', result: 'tmpfile', width: size, height: size },
    ],
    Platform.select({
      android: ['shareFile', 'file:///cache/card.png', 'image/png'],
      ios: [
        'shareSheet',
        {
          url: 'file:///cache/card.png',
          excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
        },
      ],
    }),
  ]);
});

test('sharing ends even if the sheet never answers', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(NativeModules.ActionSheetManager, 'showShareActionSheetWithOptions')
    .mockImplementationOnce(() => {});
  const onEnd = jest.fn();
  device.sharing.shareView(7).then(onEnd);
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
  expect(onEnd).toHaveBeenCalled();
});

test("Expo's modules are told the platform", () => {
  expect(process.env.EXPO_OS).toBe(Platform.OS);
});

test('only the state "active" is active', () => {
  const listener = jest.fn();
  expect(device.appState.isActive()).toBe(false);
  device.appState.subscribe(listener);
  ['active', 'inactive', 'background'].forEach(state =>
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
  );
  expect(listener.mock.calls.flat()).toEqual([true, false, false]);
});

test('links arrive from a closed app and from a running one', async () => {
  const listener = jest.fn();
  device.links.subscribe(listener);
  await settle();
  DeviceEventEmitter.emit('url', { url: 'mebukubi://later' });
  expect(listener.mock.calls.flat()).toEqual([
    'mebukubi://minute',
    'mebukubi://later',
  ]);
});

test('announcements, system settings and the splash reach the phone', () => {
  device.screenReader.announce('あごを かるく引く');
  device.system.openSettings();
  device.system.hideSplash();
  expect(calls.map(call => call.slice(0, 2))).toEqual([
    ['announce', 'あごを かるく引く'],
    ['openSettings'],
    ['hideSplash', true],
  ]);
});

test.each([true, false])(
  'the phone answers %s to having a voice',
  async has => {
    NativeModules.MebukubiPhone.prepareVoice.mockResolvedValue(has);
    expect(await device.voice.prepare()).toBe(has);
  },
);

test('the voice is handed readings, and can be silenced', () => {
  device.voice.speak('気持ちいいところで 止めましょう');
  device.voice.silence();
  expect(calls).toEqual([
    ['speak', '気持ちいいところで とめましょう'],
    ['silence'],
  ]);
});

test('a screen reader is reported first and at each change, to those still listening', async () => {
  const [listener, gone] = [jest.fn(), jest.fn()];
  device.screenReader.subscribe(listener);
  device.screenReader.subscribe(gone)();
  await settle();
  DeviceEventEmitter.emit(
    Platform.select({
      android: 'touchExplorationDidChange',
      ios: 'screenReaderChanged',
    }),
    false,
  );
  expect(listener.mock.calls.flat()).toEqual([true, false]);
  expect(gone).not.toHaveBeenCalled();
});

test('the stand-in device has every method of the real one', () => {
  const methodsOf = adapters =>
    Object.entries(adapters).flatMap(([name, adapter]) =>
      Object.keys(adapter).map(method => `${name}.${method}`),
    );
  const standIn = createTestPhone().device;
  expect(Object.keys(standIn).sort()).toEqual(Object.keys(device).sort());
  expect(methodsOf(standIn)).toEqual(expect.arrayContaining(methodsOf(device)));
});

const { WINDOW } = require('./fabric');

const constants = values => ({ ...values, getConstants: () => values });

const instantAnimations = loop => ({
  startAnimatingNode: (id, node, config, onEnd) =>
    loop.post(() => onEnd({ finished: true })),
});

const reactNativeModules = ({ loop, fabric, report }) => ({
  NativeDOMCxx: fabric.dom,
  NativeMicrotasksCxx: { queueMicrotask },
  NativeReactNativeFeatureFlagsCxx: {},
  NativeIdleCallbacksCxx: {
    requestIdleCallback: loop.timers.requestAnimationFrame,
    cancelIdleCallback: loop.timers.cancelAnimationFrame,
  },
  ExceptionsManager: { reportException: ({ message }) => report(message) },
  PlatformConstants: constants({
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
  DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
  AppState: constants({ initialAppState: 'active' }),
  StatusBarManager: constants({ HEIGHT: 24 }),
  Appearance: { getColorScheme: () => 'light' },
  AccessibilityInfo: { isTouchExplorationEnabled: answer => answer(false) },
  AccessibilityManager: { getCurrentVoiceOverState: answer => answer(false) },
  DeviceEventManager: {},
  ImageLoader: {},
  KeyboardObserver: {},
  SoundManager: {},
  Vibration: {},
  IntentAndroid: { getInitialURL: async () => null },
  LinkingManager: { getInitialURL: async () => null },
  NativeAnimatedModule: instantAnimations(loop),
  NativeAnimatedTurboModule: instantAnimations(loop),
});

const libraryModules = outbox => ({
  ReanimatedModule: {},
  RNGestureHandlerModule: {},
  RNSModule: {},
  RNBootSplash: { ...constants({}), hide: async () => {} },
  RNViewShot: { captureRef: async () => '/cache/card.png' },
  RNCSafeAreaContext: constants({}),
  RNSensorsAccelerometer: { isAvailable: async () => true },
  NotifeeApiModule: {
    getInitialNotification: async () => null,
    getTriggerNotificationIds: async () => [],
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    requestPermission: async () => ({ authorizationStatus: 1 }),
    createChannels: async () => {},
    createTriggerNotification: async ({ id }) => outbox.alarms.push(id),
    cancelDisplayedNotifications: async () => {},
  },
});

/** Every native module that the app may ask for, by name. What leaves the app goes in `outbox`. */
const turboModules = ({ outbox, ...phone }) => ({
  ...reactNativeModules(phone),
  ...libraryModules(outbox),
  ActionSheetManager: {
    showShareActionSheetWithOptions: ({ url }, onError, onDone) => {
      outbox.shared.push(url);
      onDone(true);
    },
  },
  MebukubiPhone: {
    utcOffsetMinutes: () => 540,
    prepareVoice: async () => true,
    speak: text => outbox.spoken.push(text),
    shareFile: async url => outbox.shared.push(url),
  },
});

module.exports = { turboModules };

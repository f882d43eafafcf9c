import { Platform } from 'react-native';

/*
 * What lies under notifee's JavaScript on each platform, after its source: the
 * alarms, the notification shade and the channels. No phone has confirmed it.
 */

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const PERIODS = { 1: DAY_MS, 2: 7 * DAY_MS };
const DISPLAYED = 1;
const SOUNDING_IMPORTANCE = 3;
const SOUNDING_DEFAULTS = [-1, 1];
const CHANNELS_FROM_API = 26;

/** The phone, which a test reads and sets. */
export const os = {};

export const resetOs = nowMs =>
  Object.assign(os, {
    nowMs,
    offsetAt: () => 540,
    apiLevel: 36,
    status: 1,
    isInFront: false,
    latenessMs: () => 0,
    rows: new Map(),
    mostRows: 0,
    channels: new Map(),
    blockedChannel: null,
    shown: new Map(),
    sounds: [],
    deliveries: [],
    tap: null,
    intent: null,
  });

export const wallMsAt = epochMs => epochMs + os.offsetAt(epochMs) * MINUTE_MS;

const showOnAndroid = notice => {
  const { channelId, defaults } = notice.android;
  const hasSound =
    os.apiLevel < CHANNELS_FROM_API
      ? defaults.some(value => SOUNDING_DEFAULTS.includes(value))
      : os.channels.get(channelId).importance >= SOUNDING_IMPORTANCE;
  if (channelId !== os.blockedChannel) {
    os.shown.set(notice.id, notice);
    os.sounds.push(...(hasSound ? [os.nowMs] : []));
  }
  os.deliveries.push(notice);
};

// A repeat adds a fixed period whatever the zone, and skips what it has missed.
const rearm = row => {
  while (row.period && row.atMs <= os.nowMs) {
    row.atMs += row.period;
  }
  row.lateMs = os.latenessMs();
};

// Once an alarm wakes the phone, all that are due go with it.
const tickAndroid = rows => {
  if (rows.some(row => row.atMs + row.lateMs <= os.nowMs)) {
    for (const row of rows.filter(({ atMs }) => atMs <= os.nowMs)) {
      showOnAndroid(row.notice);
      row.period ? rearm(row) : os.rows.delete(row.notice.id);
    }
  }
};

// A trigger is a reading of the wall clock. A repeat forgets its date.
const tickIos = rows => {
  const wallNowMs = wallMsAt(os.nowMs);
  for (const { notice, wallMs, period } of rows) {
    if ((wallNowMs - wallMs) % (period ?? Infinity) === 0) {
      if (os.isInFront) {
        os.deliveries.push(notice);
      }
      if (!os.isInFront || notice.ios.foregroundPresentationOptions.sound) {
        os.shown.set(notice.id, notice);
        os.sounds.push(...(notice.ios.sound ? [os.nowMs] : []));
      }
      if (!period) {
        os.rows.delete(notice.id);
      }
    }
  }
};

/** Fires what is due. Call it once for each minute that the phone is on. */
export const fireAlarms = () =>
  Platform.select({ android: tickAndroid, ios: tickIos })([
    ...os.rows.values(),
  ]);

export const boot = () => {
  os.shown.clear();
  os.rows.forEach(rearm);
};

const settings = async () => ({ authorizationStatus: os.status });

// As on Android, the answer comes before the rows are gone.
const cancelTriggers = async ids => {
  setImmediate(() => ids.forEach(id => os.rows.delete(id)));
};

export const nativeNotifee = {
  get ANDROID_API_LEVEL() {
    return os.apiLevel;
  },
  addListener: () => {},
  removeListeners: () => {},
  requestPermission: settings,
  getNotificationSettings: settings,
  createChannels: async channels =>
    channels.forEach(channel => os.channels.set(channel.id, channel)),
  isChannelBlocked: async id => id === os.blockedChannel,
  createTriggerNotification: async (notice, { timestamp, ...trigger }) => {
    os.rows.set(notice.id, {
      notice,
      trigger,
      atMs: timestamp,
      wallMs: wallMsAt(timestamp),
      period: PERIODS[trigger.repeatFrequency],
      lateMs: os.latenessMs(),
    });
    os.mostRows = Math.max(os.mostRows, os.rows.size);
  },
  getTriggerNotificationIds: () =>
    new Promise(setImmediate).then(() => [...os.rows.keys()]),
  cancelTriggerNotificationsWithIds: cancelTriggers,
  cancelAllNotificationsWithIds: async (ids, kind) =>
    kind === DISPLAYED
      ? ids.forEach(id => os.shown.delete(id))
      : cancelTriggers(ids),
  displayNotification: async notice => showOnAndroid(notice),
  getDisplayedNotifications: async () => [...os.shown.values()],
  cancelDisplayedNotifications: async () => os.shown.clear(),
  getInitialNotification: async () => {
    const { tap, intent } = os;
    os.tap = null;
    return tap ?? intent;
  },
};

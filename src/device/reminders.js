import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { palettes } from '../constants/tokens';
import { common } from '../constants/wording/common';
import { notifications } from '../constants/wording/settings';
import { EVERY_WEEKDAY, isQuietAt, repeatsFor } from '../rules/reminderTimes';
import {
  dateOf,
  minutesIntoDay,
  minutesOf,
  weekdayOf,
} from '../utils/calendar';
import { clock } from './clock';

const CHANNEL = {
  id: 'reminders',
  name: notifications.channel,
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const SILENT_CHANNEL = {
  id: 'late-reminders',
  name: notifications.silentChannel,
  importance: AndroidImportance.LOW,
  vibration: false,
};

// Android may deliver an inexact alarm this late.
const LATENESS_MIN = 60;
const SHOWN_FOR_MS = 60 * 60 * 1000;
const MOST_CANCEL_CHECKS = 50;

const answerOf = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';

const textFor = (weekday, slot) =>
  notifications.texts[(weekday + slot) % notifications.texts.length];

const notificationOf = ({ slot, time, weekday, isDaily }) => ({
  id: isDaily ? `daily-${slot}` : `weekly-${weekday}-${slot}`,
  title: common.appName,
  body: textFor(isDaily ? weekdayOf(dateOf(clock.now())) : weekday, slot),
  android: {
    channelId: (isQuietAt(minutesOf(time) + LATENESS_MIN)
      ? SILENT_CHANNEL
      : CHANNEL
    ).id,
    smallIcon: 'ic_notification',
    color: palettes.light.leaf,
    pressAction: { id: 'default' },
    timeoutAfter: SHOWN_FOR_MS,
  },
  ios: {
    sound: 'default',
    foregroundPresentationOptions: {
      alert: false,
      banner: false,
      list: false,
      sound: false,
      badge: false,
    },
  },
});

const triggerOf = ({ firstAtMs, isDaily }) => ({
  type: TriggerType.TIMESTAMP,
  timestamp: firstAtMs,
  repeatFrequency: isDaily ? RepeatFrequency.DAILY : RepeatFrequency.WEEKLY,
  // The only kind that wakes the phone without the exact-alarm permission.
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
});

/** The ReminderScheduler. Times are 'HH:mm', and weekdays count from Sunday. */
export const reminders = {
  requestPermission: async () =>
    answerOf(await notifee.requestPermission({ badge: false, carPlay: false })),

  getPermission: async () => answerOf(await notifee.getNotificationSettings()),

  schedule: async (times, weekdays = EVERY_WEEKDAY) => {
    await notifee.createChannels([CHANNEL, SILENT_CHANNEL]);
    await Promise.all(
      repeatsFor(times, weekdays, clock.now(), clock.at).map(repeat =>
        notifee.createTriggerNotification(
          notificationOf(repeat),
          triggerOf(repeat),
        ),
      ),
    );
  },

  // On Android notifee answers before its rows are deleted, and a late delete
  // would take the next plan's rows, which have the same ids.
  cancelAll: async () => {
    let ids = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(ids);
    for (let check = 0; ids.length && check < MOST_CANCEL_CHECKS; check++) {
      ids = await notifee.getTriggerNotificationIds();
    }
  },
};

/**
 * Android repeats by a fixed 24 hours and never checks the hour. So each
 * delivery is withdrawn if it came at night, and `renew` plans afresh.
 */
export const watchDeliveries = renew => {
  const handleEvent = async ({ type }) => {
    if (type !== EventType.DELIVERED) {
      return;
    }
    if (isQuietAt(minutesIntoDay(clock.now()))) {
      await notifee.cancelDisplayedNotifications();
    }
    await renew();
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
};

import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifications } from '../constants/wording/settings';
import { androidAlarms, iosAlarms } from '../rules/reminderAlarms';
import { EVERY_WEEKDAY } from '../rules/reminderTimes';
import { weekdayOf } from '../utils/calendar';
import { clock } from './clock';
import { CHANNELS, scheduledNotice } from './reminderNotice';

const MOST_CANCEL_CHECKS = 50;
const FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const alarmsFor = Platform.select({ android: androidAlarms, ios: iosAlarms });

const answerOf = async ({ authorizationStatus }) => {
  const blocked = await Promise.all(
    CHANNELS.map(({ id }) => notifee.isChannelBlocked(id)),
  );
  const isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAllowed && !blocked.includes(true) ? 'granted' : 'denied';
};

const setAlarm = ({ id, date, slot, atMs, repeats }) => {
  const { texts } = notifications;
  const body = texts[(weekdayOf(date) + slot) % texts.length];
  return notifee.createTriggerNotification(scheduledNotice({ id, body }), {
    type: TriggerType.TIMESTAMP,
    timestamp: atMs,
    repeatFrequency: FREQUENCIES[repeats] ?? RepeatFrequency.NONE,
    // The only kind that wakes the phone without the exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
};

// On Android notifee answers before its rows are deleted, and a late delete
// would take the next plan's rows, which have the same ids.
const cancelAllBut = async alarms => {
  const listOthers = async () =>
    (await notifee.getTriggerNotificationIds()).filter(id =>
      alarms.every(alarm => alarm.id !== id),
    );
  let others = await listOthers();
  if (others.length > 0) {
    await notifee.cancelTriggerNotifications(others);
  }
  for (let checks = 0; others.length > 0; checks++) {
    if (checks === MOST_CANCEL_CHECKS) {
      throw new Error(`Cancelled reminders remain: ${others}`);
    }
    others = await listOthers();
  }
};

/** The ReminderScheduler. Times are 'HH:mm', and weekdays count from Sunday. */
export const reminders = {
  requestPermission: async () =>
    answerOf(await notifee.requestPermission({ badge: false, carPlay: false })),

  getPermission: async () => answerOf(await notifee.getNotificationSettings()),

  /**
   * Replaces the plan, leaving out whatever falls by `quietUntilMs`. No alarm
   * that is still wanted is cancelled, since the app may be frozen at any step.
   */
  schedule: async (times, weekdays = EVERY_WEEKDAY, quietUntilMs = 0) => {
    const plan = { times, weekdays, quietUntilMs };
    const alarms = alarmsFor(plan, clock.now(), clock.at);
    await notifee.createChannels(CHANNELS);
    await cancelAllBut(alarms);
    await Promise.all(alarms.map(setAlarm));
  },

  cancelAll: () => cancelAllBut([]),

  clearShown: () => notifee.cancelDisplayedNotifications().catch(() => {}),
};

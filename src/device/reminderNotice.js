import { AndroidDefaults, AndroidImportance } from '@notifee/react-native';
import { palettes } from '../constants/tokens';
import { common } from '../constants/wording/common';
import { notifications } from '../constants/wording/settings';

const SOUNDING_CHANNEL = {
  id: 'reminders',
  name: notifications.channel,
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

// Phones keep a channel for ever, so this keeps the id that 1.0.0 gave it.
export const SILENT_CHANNEL = {
  id: 'late-reminders',
  name: notifications.silentChannel,
  importance: AndroidImportance.LOW,
  vibration: false,
};

export const CHANNELS = [SOUNDING_CHANNEL, SILENT_CHANNEL];

const SHOWN_FOR_MS = 60 * 60 * 1000;

// Android 7 has no channels, and goes by `defaults`.
const noticeOn =
  (channel, defaults) =>
  ({ id, body }) => ({
    id,
    title: common.appName,
    body,
    android: {
      channelId: channel.id,
      defaults,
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

/** What an alarm posts. Android may deliver it at any hour, so there it is silent. */
export const scheduledNotice = noticeOn(SILENT_CHANNEL, [
  AndroidDefaults.LIGHTS,
]);

export const soundingNotice = noticeOn(SOUNDING_CHANNEL, [AndroidDefaults.ALL]);

import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { WIDGET_LINK } from '../constants/links';
import { slotOfAlarm } from '../rules/reminderAlarms';
import { appState } from './appState';
import { openLink } from './links';
import { SILENT_CHANNEL, soundingNotice } from './reminderNotice';

const soundOrWithdraw = async (notice, isWanted) => {
  if (appState.isActive() || !isWanted(slotOfAlarm(notice.id))) {
    await notifee.cancelDisplayedNotification(notice.id);
    return;
  }
  // A blocked channel reports a delivery too, and shows nothing.
  const shown = await notifee.getDisplayedNotifications();
  if (shown.some(({ id }) => id === notice.id)) {
    await notifee.displayNotification(soundingNotice(notice));
  }
};

const startMinute = () => openLink(WIDGET_LINK);

/*
 * Some Android phones send no press event to a closed app, so there a tap is
 * collected, at that event and on coming to the front. It has its `pressAction`
 * only the first time: what comes later is the activity's intent, repeated.
 */
const watchAndroidTaps = () => {
  let asked = 0;
  const collect = async () => {
    const isLaunch = asked++ === 0;
    const tap = await notifee.getInitialNotification();
    if (tap && (isLaunch || tap.pressAction)) {
      startMinute();
    }
  };
  const handleChange = isActive => isActive && collect();
  handleChange(appState.isActive());
  appState.subscribe(handleChange);
  return collect;
};

/**
 * Turns a tap on a reminder into the widget's link, and gives Android's silent
 * deliveries their sound if they are wanted. Android repeats by a fixed 24 hours,
 * whatever the zone, so each delivery also renews the plan.
 */
export const watchReminders = ({ wantsReminder, refresh }) => {
  const handleTap =
    Platform.OS === 'android' ? watchAndroidTaps() : startMinute;

  const handleEvent = async ({ type, detail: { notification } }) => {
    if (type === EventType.PRESS) {
      await handleTap();
    } else if (type === EventType.DELIVERED) {
      if (notification.android?.channelId === SILENT_CHANNEL.id) {
        await soundOrWithdraw(notification, wantsReminder);
      }
      await refresh();
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
};

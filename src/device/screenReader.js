import { AccessibilityInfo } from 'react-native';

// A dialog's window takes a moment to go, and keeps the focus until it has.
const FOCUS_DELAY_MS = 150;

export const screenReader = {
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),

  /** Tells `listener` whether one is on, first and at each change. */
  subscribe: listener => {
    let isSubscribed = true;
    AccessibilityInfo.isScreenReaderEnabled().then(
      isOn => isSubscribed && listener(isOn),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  focus: ref => {
    setTimeout(
      () =>
        ref?.current &&
        AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus'),
      FOCUS_DELAY_MS,
    );
  },
};

const TAG = 'care';

// The library throws on import if its native side is missing. A session is
// worth more than the screen staying on, so it loads late and may fail.
const attempt = async method => {
  try {
    await require('expo-keep-awake')[method](TAG);
  } catch (error) {
    console.warn('Could not keep the screen on.', error);
  }
};

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  hold: () => {
    attempt('activateKeepAwakeAsync');
    return () => {
      attempt('deactivateKeepAwake');
    };
  },
};

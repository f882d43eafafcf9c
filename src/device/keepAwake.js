const TAG = 'care';

const warn = error => console.warn('Could not keep the screen on.', error);

// The library throws on import if its native side is missing, and a session is
// worth more than the screen staying on. This has to run during start-up: after
// that, Metro reports a failed import as fatal before it can be caught.
const importLibrary = () => {
  try {
    return require('expo-keep-awake');
  } catch (error) {
    warn(error);
    return null;
  }
};

const library = importLibrary();

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  hold: () => {
    library?.activateKeepAwakeAsync(TAG).catch(warn);
    return () => {
      library?.deactivateKeepAwake(TAG).catch(warn);
    };
  },
};

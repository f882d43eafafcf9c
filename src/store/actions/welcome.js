const READING_MS = 2000;

export const welcomeActions = ({ device: { clock }, get, amend }) => {
  let shownAtMs = -Infinity;

  return {
    markWelcomeShown: () => {
      shownAtMs = clock.monotonicMs();
      amend('progress', { welcomeShownForDate: get().today });
    },

    /** A link can cover Home just after it appears. Result welcomes instead. */
    deferUnreadWelcome: () => {
      if (clock.monotonicMs() - shownAtMs < READING_MS) {
        amend('progress', { welcomeShownForDate: null });
      }
    },
  };
};

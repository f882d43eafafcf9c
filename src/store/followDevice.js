import { msUntilMidnight } from '../utils/calendar';

/**
 * Refreshes the store whenever the app comes to the front, and at midnight
 * while it stays there. Returns a function that stops.
 */
export const followDevice = (store, { appState, clock }) => {
  let midnight;

  const handleChange = isForeground => {
    clearTimeout(midnight);
    store.setState({ isForeground });
    if (isForeground) {
      midnight = setTimeout(handleChange, msUntilMidnight(clock.now()), true);
      store.actions.refresh();
    }
  };

  handleChange(appState.isActive());
  const unsubscribe = appState.subscribe(handleChange);
  return () => {
    clearTimeout(midnight);
    unsubscribe();
  };
};

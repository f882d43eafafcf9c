export const lifecycleActions = ({
  device,
  vault,
  get,
  set,
  publishDay,
  syncReminders,
}) => {
  const adopt = readRecords => {
    try {
      set({ records: readRecords(), isLoaded: true, reminderTrouble: null });
      return true;
    } catch {
      return false;
    }
  };

  const load = () => set({ isLoaded: adopt(vault.load) });

  /** Catches up with whatever changed while the app was not looking. */
  const refresh = () => {
    if (!get().isLoaded) {
      load();
    }
    publishDay();
    return syncReminders();
  };

  const eraseEverything = () => {
    const isErased = adopt(() => {
      // First, because a launch that finishes the job knows only of the vault.
      device.files.discardShared();
      return vault.erase();
    });
    if (!isErased) {
      // It may have got as far as the mark. Only the disk knows.
      load();
    }
    refresh();
    return isErased;
  };

  return { load, refresh, eraseEverything };
};

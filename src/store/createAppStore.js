import { createStore } from 'zustand/vanilla';
import { freshRecords } from '../rules/freshRecords';
import { widgetSnapshot } from '../rules/widgetSnapshot';
import { dateOf } from '../utils/calendar';
import { lifecycleActions } from './actions/lifecycle';
import { reminderActions } from './actions/reminders';
import { sessionActions } from './actions/sessions';
import { settingsActions } from './actions/settings';
import { transferActions } from './actions/transfer';
import { wardrobeActions } from './actions/wardrobe';
import { welcomeActions } from './actions/welcome';
import { createReminderSync } from './reminderSync';
import { openSessionLog } from './storage/sessionLog';
import { openVault } from './storage/vault';

/**
 * The app's state, loaded from `device`, with its actions as `store.actions`.
 * An action that changes the records returns whether they were saved.
 */
export const createAppStore = device => {
  const log = openSessionLog(device.storage);
  const vault = openVault(device, log);
  const store = createStore(() => ({
    isLoaded: false,
    records: freshRecords,
    today: dateOf(device.clock.now()),
    isForeground: device.appState.isActive(),
    outcome: null,
    reminderTrouble: null,
  }));
  const { getState: get, setState: set } = store;

  // Disk comes before memory, so a failed write changes neither.
  const commit = records => {
    if (!get().isLoaded) {
      return false;
    }
    if (records !== get().records) {
      try {
        vault.save(records);
      } catch {
        return false;
      }
      set({ records });
    }
    return true;
  };

  const amend = (part, changes) => {
    const { records } = get();
    return commit({ ...records, [part]: { ...records[part], ...changes } });
  };

  const publishDay = () => {
    const now = device.clock.now();
    set({ today: dateOf(now) });
    if (get().isLoaded) {
      device.widget.write(widgetSnapshot(get().records.progress, now));
    }
  };

  const basics = { device, vault, log, get, set, commit, amend, publishDay };
  const tools = { ...basics, syncReminders: createReminderSync(basics) };
  const everyday = {
    ...lifecycleActions(tools),
    ...sessionActions(tools),
    ...welcomeActions(tools),
    ...wardrobeActions(tools),
    ...settingsActions(tools),
    ...reminderActions(tools),
  };
  const actions = { ...everyday, ...transferActions(tools, everyday) };

  actions.load();
  return { ...store, actions };
};

import { itemById } from '../../src/content/items';
import { range } from '../../src/utils/numbers';
import {
  beginSession,
  copyOf,
  createTestPhone,
  doSession,
} from '../support/testPhone';
import { FAULTS, strikeWrite } from '../support/writeFaults';

const BEGUN = beginSession(createTestPhone().launch());

const ACTIONS = {
  finishSession: [BEGUN],
  purchase: [itemById('coral')],
  toggleWorn: [itemById('sakura')],
  acknowledgeSafety: [],
  markWelcomeShown: [],
  switchHaptics: [false],
  switchReminders: [true],
  changeReminders: [{ remindersPerDay: 5 }],
  eraseEverything: [],
};

const filesAfter = sessions => {
  const { launch, storage } = createTestPhone();
  const store = launch();
  range(sessions).forEach(() => doSession(store));
  store.actions.purchase(itemById('sakura'));
  return storage.files;
};

const stateOf = store => ({
  isLoaded: store.getState().isLoaded,
  records: { ...store.getState().records, unloggedSessions: null },
  history: store.actions.readMonth('2027-03'),
});

const relaunchedState = files =>
  stateOf(createTestPhone({ files: copyOf(files) }).launch());

const run = async (files, action, struck = -1, fault = {}) => {
  const { launch, storage } = createTestPhone({ files: copyOf(files) });
  const store = launch();
  const strike = strikeWrite(storage, struck, fault);
  const isSaved = await store.actions[action](...ACTIONS[action]);
  const writes = strike.end();
  return { store, isSaved, writes, state: relaunchedState(storage.files) };
};

// With six sessions the newest copy is one file, and with seven the other.
describe.each([6, 7])('after %i sessions', sessions => {
  const files = filesAfter(sessions);
  const before = relaunchedState(files);

  describe.each(Object.keys(ACTIONS))('%s', action => {
    test.each(Object.entries(FAULTS))(
      'is whole or absent when any one write %s',
      async (_, fault) => {
        const { state: after, writes } = await run(files, action);
        expect(after).not.toEqual(before);

        for (const struck of range(writes)) {
          const { store, isSaved, state } = await run(
            files,
            action,
            struck,
            fault,
          );
          expect(isSaved ? [after] : [before, after]).toContainEqual(state);
          if (fault.survives) {
            expect(stateOf(store)).toEqual(state);
          }
        }
      },
    );
  });
});

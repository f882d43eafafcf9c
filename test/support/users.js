import { liveThrough } from '../../dev/samples';
import { doSession, momentOf } from './testPhone';

const NOW = '2027-03-10T09:00';

/** The plain records of a life that ends at the test phone's time. */
export const life = options => liveThrough(momentOf(NOW), options);

/** A `prepare` for renderApp that does each [wall time, routine id] in turn. */
export const havingDone =
  (...sessions) =>
  ({ launch, setClock }) => {
    const store = launch();
    for (const [wall, routineId] of sessions) {
      setClock(wall);
      doSession(store, routineId);
    }
    setClock(NOW);
  };

const outfit = { color: 'mint', scarf: 'bandana', glasses: 'square' };

/** Level 12 and dressed, so that no default passes for this user's めぶまる. */
export const dressed = {
  records: {
    progress: { xp: 3450, coins: 45 },
    ownedItems: Object.values(outfit).map(itemId => ({
      itemId,
      equipped: true,
    })),
  },
  look: { stage: 2, outfit },
  asDrawn: { stages: [2], items: Object.values(outfit) },
};

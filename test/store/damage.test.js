import { itemById } from '../../src/content/items';
import { seal, unseal } from '../../src/store/storage/envelope';
import { range } from '../../src/utils/numbers';
import {
  copyOf,
  createTestPhone,
  doSession,
  failWrites,
} from '../support/testPhone';
import { FAULTS, strikeWrite } from '../support/writeFaults';

const COPIES = ['records-a', 'records-b'];
const MONTH = 'sessions-2027-03';

const afterSessions = count => {
  const test = createTestPhone();
  const store = test.launch();
  range(count).forEach(() => doSession(store));
  return { ...test, store };
};

const recordsOf = store =>
  store.getState().isLoaded && store.getState().records;
const monthOf = store => store.actions.readMonth('2027-03');

describe.each([COPIES, [...COPIES].reverse()])('%s', (copy, other) => {
  const DAMAGE = {
    'is altered': ({ files }, name) =>
      (files[name].document = files[name].document.replace('"xp":', '"xp":9')),
    'is emptied': ({ files }, name) => (files[name] = {}),
    'loses its .crc': (storage, name) => storage.loseCrcFile(name),
  };

  test.each(Object.entries(DAMAGE))(
    '%s at rest: the last save opens, and the copy is mended',
    (_, damage) => {
      const { store, storage, launch } = afterSessions(3);
      expect(store.actions.purchase(itemById('sakura'))).toBe(true);

      damage(storage, copy);
      expect(recordsOf(launch())).toEqual(recordsOf(store));
      damage(storage, other);
      expect(recordsOf(launch())).toEqual(recordsOf(store));
    },
  );

  test('will not open: nothing is written, and a retry finds everything', async () => {
    const { store, storage, launch } = afterSessions(3);
    const files = copyOf(storage.files);
    const unlock = storage.lock(copy);
    const relaunched = launch();
    await relaunched.actions.refresh();
    expect(relaunched.getState().isLoaded).toBe(false);

    unlock();
    await relaunched.actions.refresh();
    expect(recordsOf(relaunched)).toEqual(recordsOf(store));
    expect(storage.files).toEqual(files);
  });

  test('would not open for a while: later saves reach it', () => {
    const { store, storage, launch } = afterSessions(1);
    const unlock = storage.lock(copy);
    doSession(store);
    unlock();
    expect(doSession(store)).toBe(true);
    storage.loseCrcFile(other);
    expect(recordsOf(launch())).toEqual(recordsOf(store));
  });
});

test('a month that will not open is not shown as empty, and opens later', () => {
  const { store, storage } = afterSessions(3);
  const unlock = storage.lock(MONTH);
  expect(monthOf(store)).toBeNull();
  expect(doSession(store)).toBe(true);
  unlock();
  expect(monthOf(store)).toHaveLength(4);
});

test.each([2, 30, 90])('a power cut after %i sessions costs none', count => {
  const { storage, launch } = afterSessions(count);
  [...COPIES, MONTH].forEach(storage.cutPower);
  expect(monthOf(launch())).toHaveLength(count);
});

test('a power cut at any write of a session costs no earlier one', () => {
  const cutAt = struck => {
    const { store, storage, launch } = afterSessions(5);
    const strike = strikeWrite(storage, struck, FAULTS['is cut off after it']);
    doSession(store);
    const writes = strike.end();
    [...COPIES, MONTH].forEach(storage.cutPower);
    const relaunched = launch();
    const { totalSessions } = recordsOf(relaunched).progress;
    expect(totalSessions).toBeGreaterThanOrEqual(5);
    expect(monthOf(relaunched)).toHaveLength(totalSessions);
    return writes;
  };
  range(cutAt(-1)).forEach(cutAt);
});

describe('deleting leaves no date in any file’s bytes', () => {
  const datesLeft = storage =>
    [...COPIES, MONTH].filter(name => /2027-/.test(storage.bytesOf(name)));

  // Refused rows swell the document past its padding.
  const swollen = () => {
    const test = afterSessions(3);
    const mend = failWrites(test.storage, /sessions/);
    range(25).forEach(() => doSession(test.store));
    mend();
    expect(datesLeft(test.storage)).toHaveLength(3);
    return test;
  };

  test('wherever it is cut off', () => {
    const cutAt = struck => {
      const { store, storage, launch } = swollen();
      const strike = strikeWrite(
        storage,
        struck,
        FAULTS['is cut off after it'],
      );
      store.actions.eraseEverything();
      const writes = strike.end();
      expect(recordsOf(launch()).progress.xp).toBe(0);
      expect(datesLeft(storage)).toEqual([]);
      return writes;
    };
    range(cutAt(-1)).forEach(cutAt);
  });

  test('when a month has lost its .crc', () => {
    const { store, storage } = afterSessions(3);
    storage.loseCrcFile(MONTH);
    expect(store.actions.eraseEverything()).toBe(true);
    expect(datesLeft(storage)).toEqual([]);
  });

  test('once a month that would not open does', async () => {
    const { store, storage } = afterSessions(3);
    const unlock = storage.lock(MONTH);
    expect(store.actions.eraseEverything()).toBe(false);
    unlock();
    await store.actions.refresh();
    expect(recordsOf(store).progress.xp).toBe(0);
    expect(datesLeft(storage)).toEqual([]);
  });
});

describe('a valid checksum on a missing or mistyped field', () => {
  const { store, storage } = afterSessions(3);
  const whole = unseal(storage.files['records-a'].document);

  // An entry of a list or of a set of ids may be absent, and so may a row's later fields.
  const MAY_BE_ABSENT =
    /(\.\d+|Items\.[^.]+|[bB]adge\w*\.[^.]+|Sessions\.\d+\..+)$/;

  const pathsIn = (value, path = []) =>
    Object.entries(value instanceof Object ? value : {}).flatMap(
      ([key, inner]) => [[...path, key], ...pathsIn(inner, [...path, key])],
    );

  const spoil = (path, wrong) => {
    const document = copyOf({ ...whole, sequence: whole.sequence + 1 });
    const parent = path.slice(0, -1).reduce((at, key) => at[key], document);
    parent[path.at(-1)] = wrong;
    return { field: path.join('.'), file: { document: seal(document) } };
  };

  const spoilt = pathsIn(copyOf(whole)).flatMap(path =>
    ['', 0.5, [[]], undefined]
      .filter(
        wrong => wrong !== undefined || !MAY_BE_ABSENT.test(path.join('.')),
      )
      .map(wrong => spoil(path, wrong)),
  );

  const opened = damage =>
    recordsOf(
      createTestPhone({
        files: copyOf({ ...storage.files, ...damage }),
      }).launch(),
    );

  test('in one copy gives the other', () => {
    expect(spoilt.length).toBeGreaterThan(150);
    for (const { field, file } of spoilt) {
      expect([field, opened({ 'records-a': file })]).toEqual([
        field,
        recordsOf(store),
      ]);
    }
  });

  test('in both copies loads nothing', () => {
    expect(
      spoilt
        .filter(({ file }) => opened({ 'records-a': file, 'records-b': file }))
        .map(({ field }) => field),
    ).toEqual([]);
  });
});

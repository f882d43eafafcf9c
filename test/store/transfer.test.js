import fc from 'fast-check';
import { seal } from '../../src/store/storage/envelope';
import { FORMAT_VERSION } from '../../src/store/storage/migrations';
import { range } from '../../src/utils/numbers';
import { anyEvent, careOverMidnight, travel } from '../support/lives';
import {
  copyOf,
  createTestPhone,
  doSession,
  failWrites,
  SEED,
} from '../support/testPhone';
import { exportFrom, importInto, lifeIn } from '../support/transfer';
import { life } from '../support/users';
import { FAULTS, strikeWrite } from '../support/writeFaults';
import formatOne from './fixtures/format-1.json';

const opened = options => {
  const testPhone = createTestPhone(options);
  return [testPhone, testPhone.launch()];
};

const caredOn = (...dates) => {
  const [testPhone, store] = opened();
  for (const date of dates) {
    testPhone.setClock(`${date}T09:00`);
    doSession(store);
  }
  return [testPhone, store];
};

const movedLife = async from => {
  const [to, store] = opened();
  expect(await importInto(to, store, await exportFrom(...from))).toEqual({
    isImported: true,
  });
  expect(lifeIn(to.launch())).toEqual(lifeIn(store));
  return lifeIn(store);
};

const settle = () => new Promise(setImmediate);

const sender = caredOn('2026-12-31', '2027-02-01', '2027-02-02');
const sent = lifeIn(sender[1]);
let text;

beforeAll(async () => (text = await exportFrom(...sender)));

describe('what is written is read back whole', () => {
  test('after any life', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyEvent, { maxLength: 100, size: 'max' }),
        async events => {
          const [testPhone] = opened();
          let store = testPhone.launch();
          const happenings = {
            care: routineId => doSession(store, routineId),
            careOverMidnight: () => careOverMidnight(store, testPhone),
            restart: () => (store = testPhone.launch()),
            travel: (...values) => travel(testPhone, ...values),
          };
          for (const [name, ...values] of events) {
            (happenings[name] ?? store.actions[name])(...values);
          }
          const moved = await movedLife([testPhone, store]);
          expect(moved).toEqual(lifeIn(store));
          expect(moved.sessions).toHaveLength(moved.progress.totalSessions);
        },
      ),
      { seed: SEED, numRuns: 40 },
    ));

  test.each([
    ['from release 1.0.0', () => opened({ files: copyOf(formatOne) }), 5],
    [
      'with everything found and bought',
      () =>
        opened({ records: life({ days: 750, perDay: 3, isShopper: true }) }),
      2250,
    ],
    [
      'from a clock at either end of its range',
      () => caredOn('1969-12-31', '2100-12-31', '2027-03-10'),
      3,
    ],
  ])('%s', async (_, prepare, sessions) => {
    const from = prepare();
    const moved = await movedLife(from);
    expect(moved).toEqual(lifeIn(from[1]));
    expect(moved.sessions).toHaveLength(sessions);
  });
});

describe('an import', () => {
  const used = () => caredOn('2027-01-05', '2027-02-01', '2027-02-03');
  const imported = async () => {
    const to = opened();
    await importInto(...to, await exportFrom(...used()));
    return to[0].storage.files;
  };
  const bothCopies = document => ({
    'records-a': { document },
    'records-b': { document },
  });
  const NEWER = seal({ version: FORMAT_VERSION + 1, sequence: 9, shelf: 'b' });

  describe.each([
    ['records in use', () => used()[0].storage.files],
    ['records that were imported themselves', imported],
    ['damaged records', () => ({ ...formatOne, ...bothCopies('damaged') })],
    [
      'a newer release’s records',
      async () => ({ ...(await imported()), ...bothCopies(NEWER) }),
    ],
  ])('over %s', (_, prepare) => {
    test.each(Object.entries(FAULTS))(
      'leaves wholly the old or the new when any one write %s',
      async (__, fault) => {
        const files = await prepare();
        const history = Object.fromEntries(
          Object.entries(files).filter(([name]) => /^sessions/.test(name)),
        );
        const old = lifeIn(opened({ files: copyOf(files) })[1]);

        const strikeAt = async struck => {
          const [to, store] = opened({ files: copyOf(files) });
          const strike = strikeWrite(to.storage, struck, fault);
          const { isImported } = await importInto(to, store, text);
          const writes = strike.end();
          const found = lifeIn(opened({ files: copyOf(to.storage.files) })[1]);
          expect(isImported ? [sent] : [old, sent]).toContainEqual(found);
          if (found === null) {
            expect(to.storage.files).toMatchObject(history);
          }
          if (fault.survives) {
            expect(lifeIn(store)).toEqual(found);
          } else {
            Object.keys(to.storage.files).forEach(to.storage.cutPower);
            expect([old, sent]).toContainEqual(lifeIn(to.launch()));
          }
          return writes;
        };

        const writes = await strikeAt(-1);
        expect(writes).toBeGreaterThan(15);
        for (const struck of range(writes)) {
          await strikeAt(struck);
        }
      },
    );
  });

  test('that is stopped, or meets a full disk, changes nothing and keeps no rows', async () => {
    const [to, store] = used();
    const old = lifeIn(store);
    const stopHalfway = share => share > 0 && Promise.reject(new Error());
    await importInto(to, store, text, stopHalfway);
    failWrites(to.storage, /b-2027-02/);
    expect(await importInto(to, store, text)).toEqual({ problem: 'notSaved' });
    expect(lifeIn(to.launch())).toEqual(old);
    expect(to.storage.files['sessions-b-2026-12']).toEqual({});
  });

  test('waits for a copy that will not open, which could overrule it later', async () => {
    const to = createTestPhone({ files: copyOf(formatOne) });
    to.storage.lock('records-a');
    expect(await importInto(to, to.launch(), text)).toEqual({
      problem: 'notSaved',
    });
    expect(to.storage.files).toEqual(formatOne);
  });

  test('flushes each month once', async () => {
    const [to, store] = opened();
    const write = jest.spyOn(to.storage, 'onWrite');
    await importInto(to, store, text);
    const [rows, fillerSetAndRemoved] = [2, 2];
    expect(
      write.mock.calls.filter(([{ name }]) => name.endsWith('2027-02')),
    ).toHaveLength(rows + fillerSetAndRemoved);
  });

  test('is gone on from', async () => {
    const [to, store] = used();
    await importInto(to, store, text);
    expect(to.phone.widget).toMatchObject({
      streak: 2,
      lastCareDate: '2027-02-02',
    });
    range(2).forEach(() => doSession(store));
    const { progress, sessions } = lifeIn(to.launch());
    expect(progress).toMatchObject({ xp: 50, currentStreak: 3 });
    expect(sessions).toHaveLength(5);
  });

  test.each([
    ['granted', ['11:35', '14:45', '17:55']],
    ['denied', []],
  ])(
    'with reminders on asks for the permission, which is %s',
    async (answer, times) => {
      const [to, store] = opened();
      const ask = jest.spyOn(to.device.reminders, 'requestPermission');
      to.phone.setPermission(answer);
      await importInto(
        to,
        store,
        await exportFrom(...opened({ files: copyOf(formatOne) })),
      );
      await settle();
      expect(to.phone.reminders).toEqual(times);
      expect(to.stored().settings.remindersOn).toBe(answer === 'granted');

      await importInto(to, store, text);
      await settle();
      expect(to.phone.reminders).toEqual([]);
      expect(ask).toHaveBeenCalledTimes(1);
    },
  );
});

test('nothing is exported while a month will not open', async () => {
  const [{ storage, phone }, store] = opened({ files: copyOf(formatOne) });
  storage.lock('sessions-2027-01');
  expect(await store.actions.exportRecords(() => {})).toEqual({
    problem: 'monthShut',
  });
  expect(phone.sharedFiles).toEqual([]);
});

test('deleting takes the exported copy, and what an import that was cut off left', async () => {
  const [testPhone, store] = caredOn('2027-01-05', '2027-01-06');
  const { storage, phone } = testPhone;
  await exportFrom(testPhone, store);
  const strike = strikeWrite(storage, 4, FAULTS['is cut off after it']);
  await importInto(testPhone, store, text);
  strike.end();
  const dated = () =>
    Object.keys(storage.files).filter(name =>
      /202\d-/.test(storage.bytesOf(name)),
    );
  expect(dated()).toContain('sessions-b-2026-12');
  expect(phone.cachedFile.name).toBe('mebukubi-2027-01-06.json');

  store.actions.eraseEverything();
  expect(dated()).toEqual([]);
  expect(phone.cachedFile).toBeNull();
});

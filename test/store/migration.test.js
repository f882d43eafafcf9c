import { unseal } from '../../src/store/storage/envelope';
import { FORMAT_VERSION, migrate } from '../../src/store/storage/migrations';
import { range } from '../../src/utils/numbers';
import {
  copyOf,
  createTestPhone,
  doSession,
  failWrites,
} from '../support/testPhone';
import { FAULTS, strikeWrite } from '../support/writeFaults';
import formatOne from './fixtures/format-1.json';

const upgraded = () => createTestPhone({ files: copyOf(formatOne) });

const contentsOf = store => ({
  records: store.getState().records,
  sessions: ['2027-01', '2027-02'].flatMap(store.actions.readMonth),
});

const versionsIn = ({ files }) =>
  ['records-a', 'records-b'].map(name => unseal(files[name].document).version);

const whole = contentsOf(upgraded().launch());

test('records pass through each later step in order, with the context', () => {
  const steps = {
    10: records => [...records, 'ten'],
    2: records => [...records, 'two'],
    3: (records, { sessions }) => [...records, ...sessions],
  };
  expect(
    migrate({ version: 2, records: [] }, { sessions: ['row'] }, steps),
  ).toEqual(['row', 'ten']);
});

describe('format 1', () => {
  test.each(Object.entries(FAULTS))(
    'opens whole when any one write of its migration %s',
    (_, fault) => {
      const strikeAt = struck => {
        const { storage, launch } = upgraded();
        const strike = strikeWrite(storage, struck, fault);
        launch();
        const writes = strike.end();
        expect(contentsOf(launch())).toEqual(whole);
        expect(versionsIn(storage)).toEqual([FORMAT_VERSION, FORMAT_VERSION]);
        return writes;
      };
      const writes = strikeAt(-1);
      expect(whole.sessions).toHaveLength(5);
      expect(writes).toBeGreaterThanOrEqual(2);
      range(writes).forEach(strikeAt);
    },
  );

  test('starts with the finds that living its history gives', () => {
    const { launch, setClock } = createTestPhone();
    const store = launch();
    for (const { localDate } of whole.sessions) {
      setClock(`${localDate}T09:00`);
      doSession(store);
    }
    expect(whole.records.finds).toEqual(store.getState().records.finds);
    expect(whole.records.finds).toMatchObject({
      visitor: { whiteEye: ['2027-02-01'] },
      microSeason: { 72: ['2027-01-31'] },
    });
  });

  test('opens on a full disk, and is stored anew by the next save', () => {
    const { storage, launch } = upgraded();
    const mend = failWrites(storage);
    const store = launch();
    expect(contentsOf(store)).toEqual(whole);
    expect(storage.files).toEqual(formatOne);
    mend();
    expect(doSession(store)).toBe(true);
    expect(versionsIn(storage)).toEqual([FORMAT_VERSION, FORMAT_VERSION]);
  });

  test('is not migrated from part of its history', async () => {
    const { storage, launch } = upgraded();
    const unlock = storage.lock('sessions-2027-01');
    const store = launch();
    expect(store.getState().isLoaded).toBe(false);
    expect(storage.files).toEqual(formatOne);
    unlock();
    await store.actions.refresh();
    expect(contentsOf(store)).toEqual(whole);
  });

  test('is migrated once: the next launch writes nothing and opens no history', () => {
    const { storage, launch } = upgraded();
    launch();
    const open = jest.spyOn(storage, 'open');
    const write = jest.spyOn(storage, 'onWrite');
    launch();
    expect(open.mock.calls.flat()).toEqual(['records-a', 'records-b']);
    expect(write).not.toHaveBeenCalled();
  });
});

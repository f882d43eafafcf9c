import { FORMAT_VERSION } from '../../src/store/storage/migrations';
import { range } from '../../src/utils/numbers';
import { copyOf, createTestPhone, doSession } from '../support/testPhone';
import { exportFrom, importInto, lifeIn } from '../support/transfer';
import formatOne from './fixtures/format-1.json';

const sender = createTestPhone({ files: copyOf(formatOne) });
let text;

beforeAll(async () => (text = await exportFrom(sender, sender.launch())));

const problemWith = async spoilt => {
  const to = createTestPhone();
  const store = to.launch();
  const write = jest.spyOn(to.storage, 'onWrite');
  const { problem } = await importInto(to, store, spoilt);
  expect(write).not.toHaveBeenCalled();
  return problem;
};

const withField = (path, value) => {
  const file = JSON.parse(text);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((at, key) => at[key], file)[keys.at(-1)] = value;
  return JSON.stringify(file);
};

const indented = () => JSON.stringify(JSON.parse(text), null, '\t');

const reversed = (_, value) =>
  value?.constructor.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['indented', indented],
  ['with CRLF', () => `${indented()}\n`.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', () => `\ufeff${text}`],
  [
    'with its keys in another order',
    () => JSON.stringify(JSON.parse(text), reversed),
  ],
])('saved again %s, a file gives the same records', async (_, saved) => {
  const to = createTestPhone();
  await importInto(to, to.launch(), saved());
  expect(lifeIn(to.launch())).toEqual(lifeIn(sender.launch()));
});

test('a file that ends early is named as cut short, wherever it ends', async () => {
  for (const length of range(text.length).filter(
    at => at < 30 || at % 37 === 0,
  )) {
    expect(await problemWith(text.slice(0, length))).toBe('cutShort');
  }
});

test.each([
  'null',
  '[]',
  '{"version":2}',
  '{"app":"other"}',
  'date,xp\n',
  '\x89PNG',
])('%j is from another app', async other =>
  expect(await problemWith(other)).toBe('foreign'),
);

test('a newer release’s file is named so, whatever it holds', async () => {
  const newer = { app: 'jp.mebukubi.app', version: FORMAT_VERSION + 1 };
  expect(await problemWith(JSON.stringify(newer))).toBe('newer');
});

test('a file over 20 MB is not read, and one of unknown size is measured', async () => {
  const { device, phone, launch } = createTestPhone();
  const pick = () => launch().actions.pickRecords(() => {});
  phone.setPickedFile({ size: 0, text: text.padEnd(20_000_001) });
  expect(await pick()).toEqual({ problem: 'tooLarge' });
  phone.setPickedFile({ size: 20_000_000, text });
  expect(await pick()).toHaveProperty('contents');

  const file = { size: 20_000_001, text: jest.fn() };
  device.files.pick = read => read(file);
  expect(await pick()).toEqual({ problem: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
});

test.each([
  ['version', '2'],
  ['version', 1],
  ['records', null],
  ['sessions', {}],
  ['records.other', 1],
  ['records.progress.other', 1],
  ['records.progress.level', 999],
  ['records.progress.level', 1],
  ['records.progress.coins', 1e21],
  ['records.progress.lastCareDate', '2027-02-30'],
  ['records.settings.remindersPerDay', 1e6],
  ['records.settings.windowEnd', '09:00'],
  ['records.settings.reminderWeekdays', []],
  ['records.settings.reminderWeekdays', [1, 1, 1, 1, 1, 1, 1]],
  ['records.ownedItems', JSON.parse('{"__proto__":1}')],
  ['records.ownedItems', [1]],
  [
    'records.ownedItems',
    Object.fromEntries(range(400).map(n => [`item-${n}`, 1])),
  ],
  ['records.outfit.scarf', 'constructor'],
  ['records.earnedBadges.care-1', [1e15, 0]],
  ['records.finds.flower', { toString: ['2027-01-01'] }],
  ['records.finds.recentDates', Array(11).fill('2027-01-01')],
  ['records.tallies.latestCareDate', null],
  ['records.tallies.latestCareDate', '9999-12-31'],
  ['records.tallies.recentRoutines', ['neck-desk', 'neck-desk']],
  ['records.pastOffsets', Array(600).fill([0, 540])],
  ['sessions.0', null],
  ['sessions.0.other', 1],
  ['sessions.0.id', 'filler'],
  ['sessions.0.id', '__proto__'],
  ['sessions.0.id', 'a\\b'],
  ['sessions.0.id', 'a'.repeat(65)],
  ['sessions.0.id', '34d58da1-3a72-449c-b405-922e386b252d'],
  ['sessions.0.localDate', '../../a-01'],
  ['sessions.0.localDate', '1969-11-30'],
  ['sessions.0.localDate', '2101-01-01'],
])('a wrong %s is damage (case %#)', async (path, value) => {
  expect(await problemWith(withField(path, value))).toBe('damaged');
});

test('a day that a file shows over its cap pays nothing, and not less', async () => {
  const to = createTestPhone();
  const store = to.launch();
  const day = { date: '2027-03-10', xp: 0, coins: 500, eyeLevelCount: 0 };
  await importInto(to, store, withField('records.recentDays', [day]));
  doSession(store);
  expect(lifeIn(to.launch()).progress).toMatchObject({ xp: 75, coins: 8 });
});

import fc from 'fast-check';
import { flowers } from '../../src/content/flowers';
import { microSeasons } from '../../src/content/microSeasons';
import { dailyRoutineOn } from '../../src/content/routines';
import { visitors } from '../../src/content/visitors';
import { completeSession, routineSession } from '../../src/rules/completion';
import { flowerOn, microSeasonOn } from '../../src/rules/finds/almanac';
import { findsAfter } from '../../src/rules/finds/collection';
import { visitOn } from '../../src/rules/finds/visits';
import { freshRecords } from '../../src/rules/freshRecords';
import { isRecords } from '../../src/store/storage/shape';
import { addDays, addMonths, isoOf, partsOf } from '../../src/utils/calendar';
import { range } from '../../src/utils/numbers';
import { momentOf, SEED } from '../support/testPhone';

const STARTS = range(12).map(months => `${addMonths('2027-01', months)}-01`);

const daysFrom = (start, count) => range(count).map(day => addDays(start, day));

/** Does 今日の1分 on each date. Gives each outcome, with its date and records. */
const careOn = dates => {
  let records = freshRecords;
  return dates.map(date => {
    const moment = momentOf(`${date}T09:00`);
    const begun = {
      ...routineSession(dailyRoutineOn(date)),
      id: date,
      startedAt: isoOf(moment),
    };
    const done = completeSession(records, begun, moment);
    records = { ...done.records, unloggedSessions: [] };
    return { ...done.outcome, date, records };
  });
};

const withNews = days => days.filter(day => day.finds.length > 0);

const meetingsIn = days =>
  days.flatMap(({ date, finds }) =>
    finds
      .filter(find => find.kind === 'visitor')
      .map(find => ({ ...find, date })),
  );

describe.each(STARTS)('from %s', start => {
  test('a minute a day finds everything, on 150 days or more, never over 5 apart, and a visitor by the third', () => {
    const year = careOn(daysFrom(start, 365));
    const numbers = withNews(year).map(day => year.indexOf(day));
    const gaps = numbers.slice(1).map((day, index) => day - numbers[index]);

    expect(numbers.length).toBeGreaterThanOrEqual(150);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(5);
    expect(year.flatMap(day => day.finds)).toHaveLength(24 * 3 + 36 + 72);
    expect(meetingsIn(year.slice(0, 3))).toHaveLength(1);
  });

  test('twice a week finds something at most visits, and more in a second year', () => {
    const visits = careOn(
      daysFrom(start, 728).filter((_, day) => [0, 3].includes(day % 7)),
    );
    expect(withNews(visits.slice(0, 104)).length).toBeGreaterThan(104 * 0.75);
    expect(withNews(visits.slice(104)).length).toBeGreaterThanOrEqual(20);
    expect(meetingsIn(visits.slice(0, 3))).toHaveLength(1);
  });
});

test.each([
  ['2027-01-01', '雪下出麦'],
  ['2027-02-03', '鶏始乳'],
  ['2027-02-04', '東風解凍'],
  ['2028-02-29', '霞始靆'],
  ['2027-12-31', '麋角解'],
])('%s lies in %s', (date, name) => {
  expect(microSeasonOn(date).name).toBe(name);
});

test('a year passes through the 72 seasons in order, each for 4 to 6 days', () => {
  const year = daysFrom('2027-02-04', 365).map(microSeasonOn);
  const lengths = microSeasons.map(
    season => year.filter(other => other === season).length,
  );
  expect([...new Set(year)]).toEqual(microSeasons);
  expect(lengths).toHaveLength(72);
  expect(new Set(lengths)).toEqual(new Set([4, 5, 6]));
});

test('a year plants every flower, each only in its month', () => {
  const year = daysFrom('2028-01-01', 366);
  expect([...new Set(year.map(flowerOn))]).toEqual(flowers);
  expect(
    year.filter(date => flowerOn(date).month !== partsOf(date)[1]),
  ).toEqual([]);
});

test('only the first care of a day plants or finds anything', () => {
  const [first, second] = careOn(['2027-03-01', '2027-03-01']);
  expect(first).toMatchObject({
    flowerId: 'peach',
    finds: [
      { kind: 'flower', id: 'peach' },
      { kind: 'microSeason', id: '6' },
    ],
  });
  expect(second).toMatchObject({ flowerId: null, finds: [] });
  expect(second.records.finds).toBe(first.records.finds);
});

test('between meetings only friends drop by, in their months, on most days', () => {
  const year = careOn(daysFrom('2027-04-01', 365));
  const callers = year
    .filter(day => meetingsIn([day]).length === 0)
    .map(day => ({ ...day, ...visitOn(day.records.finds, day.date) }))
    .filter(day => day.visitor);

  expect(callers.length).toBeGreaterThan(150);
  for (const { visitor, meeting, date, records } of callers) {
    expect([meeting, records.finds.visitor[visitor.id].length]).toEqual([2, 3]);
    expect(visitor.months).toContain(partsOf(date)[1]);
  }
});

test.each([
  ['fast', '2037-08-01'],
  ['slow', '2001-08-01'],
])('meetings go on after a week on a %s clock', (_, wrongStart) => {
  const days = careOn([
    ...daysFrom(wrongStart, 7),
    ...daysFrom('2027-03-01', 15),
  ]);
  expect(meetingsIn(days.slice(7))).toHaveLength(3);
});

test('in any order of dates, each find comes once, in season, keeps its date, and a replay agrees', () => {
  const anyDate = fc
    .oneof(fc.nat(40), fc.nat(4000))
    .map(day => addDays('2026-12-10', day));
  const check = dates => {
    const days = careOn(dates);
    const { records } = days.at(-1);
    const told = { visitor: {}, flower: {}, microSeason: {} };
    for (const { date, finds } of days) {
      for (const { kind, id, meeting = 0 } of finds) {
        told[kind][id] ??= [];
        expect(told[kind][id].push(date)).toBe(meeting + 1);
      }
    }
    for (const { id, meeting, date } of meetingsIn(days)) {
      const visitor = visitors.find(row => row.id === id);
      expect(visitor.months).toContain(partsOf(date)[1]);
      expect(visitOn(records.finds, date)).toEqual({ visitor, meeting });
    }
    expect(records.finds).toEqual({
      ...told,
      recentDates: dates.slice(-10).reverse(),
    });
    expect(isRecords(records)).toBe(true);
    expect(findsAfter(dates.map(localDate => ({ localDate })))).toEqual(
      records.finds,
    );
  };
  fc.assert(
    fc.property(
      fc.uniqueArray(anyDate, { minLength: 1, maxLength: 60, size: 'max' }),
      check,
    ),
    { seed: SEED, numRuns: 40 },
  );
});

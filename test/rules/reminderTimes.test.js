import fc from 'fast-check';
import { androidAlarms } from '../../src/rules/reminderAlarms';
import { EVERY_WEEKDAY, planReminders } from '../../src/rules/reminderTimes';
import { timeOf } from '../../src/utils/calendar';
import { momentOf, SEED } from '../support/testPhone';

const plan = (
  windowStart,
  windowEnd,
  remindersPerDay = 1,
  reminderWeekdays = EVERY_WEEKDAY,
) =>
  planReminders({ windowStart, windowEnd, remindersPerDay, reminderWeekdays });

test.each([
  ['09:00', '18:00', 1, '13:30', false],
  ['09:00', '18:00', 3, '10:30 13:30 16:30', false],
  ['09:00', '10:15', 5, '09:07 09:22 09:37 09:52 10:07', false],
  ['21:00', '23:30', 3, '21:10 21:30 21:50', true],
  ['05:00', '08:00', 1, '07:30', true],
])('%s–%s, %i a day, gives %s', (start, end, count, times, isClipped) => {
  expect(plan(start, end, count)).toMatchObject({
    times: times.split(' '),
    isClipped,
  });
});

test.each([
  ['18:00', '09:00', 'backwards'],
  ['09:00', '09:00', 'backwards'],
  ['09:00', '09:45', 'short'],
  ['21:30', '23:30', 'night'],
  ['01:00', '05:00', 'night'],
])('%s–%s is refused as %s', (start, end, problem) => {
  expect(plan(start, end)).toEqual({ problem });
});

test('a plan needs a weekday', () => {
  expect(plan('09:00', '18:00', 1, [])).toEqual({ problem: 'noDays' });
});

test('no window gives a time at night, or the same time twice', () => {
  const anyTime = fc.nat(24 * 60 - 1).map(timeOf);
  fc.assert(
    fc.property(
      anyTime,
      anyTime,
      fc.constantFrom(1, 3, 5),
      (start, end, count) => {
        const { times } = plan(start, end, count);
        fc.pre(times !== undefined);
        expect(
          new Set(times.filter(time => time >= '07:00' && time < '22:00')).size,
        ).toBe(count);
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});

describe('alarms', () => {
  const wednesdayNoon = momentOf('2027-03-10T12:00');
  const firstAlarms = (weekdays, now = wednesdayNoon, momentAt = () => now) =>
    androidAlarms(
      { times: ['10:30', '16:30'], weekdays, quietUntilMs: 0 },
      now,
      momentAt,
    ).map(alarm => alarm.atMs);
  const at = (wall, zone) => momentOf(`2027-03-${wall}`, zone).epochMs;

  test('a time that has passed starts tomorrow', () => {
    expect(firstAlarms(EVERY_WEEKDAY)).toEqual([
      at('10T16:30'),
      at('11T10:30'),
    ]);
  });

  test('chosen weekdays each get their next occurrence, once', () => {
    expect(firstAlarms([1, 3])).toEqual([
      at('10T16:30'),
      at('15T10:30'),
      at('15T16:30'),
      at('17T10:30'),
    ]);
  });

  test('the clock time holds on the morning that daylight saving begins', () => {
    const inNewYork = epochMs => ({
      utcOffsetMin: epochMs < at('14T02:00', -300) ? -300 : -240,
    });
    expect(
      firstAlarms(EVERY_WEEKDAY, momentOf('2027-03-13T12:00', -300), inNewYork),
    ).toEqual([at('13T16:30', -300), at('14T10:30', -240)]);
  });
});

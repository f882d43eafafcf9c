import {
  isWelcomeDue,
  runOn,
  streakAfterSession,
} from '../../src/rules/streak';
import { addDays } from '../../src/utils/calendar';
import { range } from '../../src/utils/numbers';

const TODAY = '2028-03-01';
const caredOn = lastCareDate => ({
  lastCareDate,
  currentStreak: 4,
  longestStreak: 4,
  keptRuns: [],
  welcomeShownForDate: null,
});

test.each`
  when                                    | last            | shown | after | keeps
  ${'today'}                              | ${TODAY}        | ${4}  | ${4}  | ${TODAY}
  ${'yesterday, a leap day'}              | ${'2028-02-29'} | ${4}  | ${5}  | ${TODAY}
  ${'two days ago'}                       | ${'2028-02-28'} | ${0}  | ${1}  | ${TODAY}
  ${'two days ahead, by travel'}          | ${'2028-03-03'} | ${4}  | ${4}  | ${'2028-03-03'}
  ${'three days ahead, by a wrong clock'} | ${'2028-03-04'} | ${4}  | ${4}  | ${TODAY}
`(
  'a streak of 4 last kept $when shows $shown and becomes $after',
  ({ last, shown, after, keeps }) => {
    expect(runOn(caredOn(last), TODAY).days).toBe(shown);
    expect(streakAfterSession(caredOn(last), TODAY)).toMatchObject({
      currentStreak: after,
      longestStreak: Math.max(4, after),
      lastCareDate: keeps,
    });
  },
);

/** Progress after a streak of 4 up to TODAY, then care this many days from it. */
const afterCareOn = days =>
  days.reduce(
    (progress, day) => ({
      ...progress,
      ...streakAfterSession(progress, addDays(TODAY, day)),
    }),
    caredOn(TODAY),
  );

test.each`
  after                                         | days                        | today | shown | next
  ${'a fast clock, on the same day'}            | ${[100]}                    | ${0}  | ${4}  | ${4}
  ${'a fast clock, on the next day'}            | ${[100]}                    | ${1}  | ${4}  | ${5}
  ${'a clock two days fast'}                    | ${[2]}                      | ${1}  | ${4}  | ${5}
  ${'a slow clock, on the same day'}            | ${[-100]}                   | ${0}  | ${4}  | ${4}
  ${'a slow clock, on the next day'}            | ${[-100]}                   | ${1}  | ${4}  | ${5}
  ${"a day's only care on a fast clock"}        | ${[100]}                    | ${2}  | ${5}  | ${6}
  ${'three days on a slow clock'}               | ${[-100, -99, -98]}         | ${4}  | ${7}  | ${8}
  ${'many leaps of the clock'}                  | ${[10, 20, 30, 40, 50, 60]} | ${1}  | ${4}  | ${5}
  ${'a wrong clock and a real break'}           | ${[-100]}                   | ${3}  | ${0}  | ${1}
  ${'a clock put right, and then a real break'} | ${[100, 1]}                 | ${3}  | ${0}  | ${1}
  ${'a real break, on the day back'}            | ${[2]}                      | ${2}  | ${1}  | ${1}
  ${'a real break, a day later'}                | ${[2]}                      | ${3}  | ${1}  | ${2}
  ${'a real break and a flight west'}           | ${[2, 3, 4]}                | ${3}  | ${3}  | ${3}
`(
  'after $after, a streak of 4 shows $shown and becomes $next',
  ({ days, today, shown, next }) => {
    expect(runOn(afterCareOn(days), addDays(TODAY, today)).days).toBe(shown);
    expect(afterCareOn([...days, today]).currentStreak).toBe(next);
  },
);

test('a slow clock does not mend a real break of weeks ago', () => {
  const days = [...range(30).map(day => day + 2), 28];
  expect(afterCareOn(days).longestStreak).toBe(30);
});

test('a slow clock put right is no time away', () => {
  expect(isWelcomeDue(afterCareOn([-100]), TODAY)).toBe(false);
});

test('the welcome is due after three days, once a day, and never to a new user', () => {
  const away = caredOn('2028-02-27');
  expect(isWelcomeDue(away, TODAY)).toBe(true);
  expect(isWelcomeDue(caredOn('2028-02-28'), TODAY)).toBe(false);
  expect(isWelcomeDue({ ...away, welcomeShownForDate: TODAY }, TODAY)).toBe(
    false,
  );
  expect(
    isWelcomeDue({ ...away, welcomeShownForDate: TODAY }, '2028-03-02'),
  ).toBe(true);
  expect(isWelcomeDue(caredOn(null), TODAY)).toBe(false);
});

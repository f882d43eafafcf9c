import {
  isWelcomeDue,
  shownStreak,
  streakAfterSession,
} from '../../src/rules/streak';

const TODAY = '2028-03-01';
const caredOn = lastCareDate => ({
  lastCareDate,
  currentStreak: 4,
  longestStreak: 4,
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
    expect(shownStreak(caredOn(last), TODAY)).toBe(shown);
    expect(streakAfterSession(caredOn(last), TODAY)).toEqual({
      currentStreak: after,
      longestStreak: Math.max(4, after),
      lastCareDate: keeps,
    });
  },
);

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

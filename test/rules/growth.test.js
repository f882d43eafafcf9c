import { levelAt, stageAt, wayToNextLevel } from '../../src/rules/growth';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [149, 2],
  [150, 3],
  [749, 5],
  [750, 6],
  [21_749, 29],
  [21_750, 30],
  [9_999_999, 30],
])('%i XP is level %i', (xp, level) => expect(levelAt(xp)).toBe(level));

test.each([
  [1, 0],
  [5, 0],
  [6, 1],
  [10, 1],
  [11, 2],
  [25, 4],
  [26, 5],
  [30, 5],
])('level %i is stage %i', (level, stage) =>
  expect(stageAt(level)).toBe(stage),
);

test('the bar measures from the start of the level', () => {
  expect(wayToNextLevel({ xp: 75, level: 2 })).toEqual({
    share: 0.25,
    xpLeft: 75,
  });
});

test('the bar stays full at level 30', () => {
  expect(wayToNextLevel({ xp: 21_750, level: 30 })).toEqual({
    share: 1,
    xpLeft: 0,
  });
});

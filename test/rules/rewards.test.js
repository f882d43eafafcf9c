import { rewardFor } from '../../src/rules/rewards';

const day = totals => ({ xp: 0, coins: 0, eyeLevelCount: 0, ...totals });
const routine = durationSec => ({ kind: 'routine', durationSec });
const EYE_LEVEL = { kind: 'eyeLevel', durationSec: 15 };

test.each([
  [60, 10, 5],
  [120, 20, 10],
  [30, 5, 2],
  [45, 8, 4],
  [90, 15, 7],
])('a routine of %i s pays %i XP and %i coins', (seconds, xp, coins) => {
  expect(rewardFor(routine(seconds), day())).toMatchObject({
    xp,
    coins,
    isCapped: false,
  });
});

test('XP and coins are each cut to what is left of the day', () => {
  expect(rewardFor(routine(120), day({ xp: 55, coins: 22 }))).toMatchObject({
    xp: 5,
    coins: 8,
    isCapped: true,
    areOnlyCoinsCut: false,
  });
  expect(rewardFor(EYE_LEVEL, day({ xp: 54, coins: 28 }))).toMatchObject({
    xp: 5,
    coins: 2,
    isCapped: false,
    areOnlyCoinsCut: true,
  });
});

test('the session that completes the day is paid in full and says so', () => {
  expect(rewardFor(routine(60), day({ xp: 50, coins: 25 }))).toMatchObject({
    xp: 10,
    coins: 5,
    isCapped: true,
  });
});

test('a complete day pays nothing, even with coins to spare', () => {
  expect(rewardFor(routine(60), day({ xp: 60, coins: 24 }))).toMatchObject({
    xp: 0,
    coins: 0,
    isCapped: true,
  });
});

test('the eye-level challenge pays three times a day', () => {
  expect(rewardFor(EYE_LEVEL, day({ eyeLevelCount: 2 }))).toMatchObject({
    xp: 5,
    coins: 3,
    isEyeLevelSpent: false,
  });
  expect(rewardFor(EYE_LEVEL, day({ eyeLevelCount: 3 }))).toEqual({
    xp: 0,
    coins: 0,
    isCapped: false,
    areOnlyCoinsCut: false,
    isEyeLevelSpent: true,
  });
});

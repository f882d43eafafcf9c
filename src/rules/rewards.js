import { clamp } from '../utils/numbers';

const DAILY_CAP = { xp: 60, coins: 30 };
const EYE_LEVEL_REWARDS_PER_DAY = 3;

const EYE_LEVEL_REWARD = { xp: 5, coins: 3 };
const NOTHING = { xp: 0, coins: 0 };

export const routineReward = durationSec => {
  const xp = Math.round(durationSec / 6);
  return { xp, coins: Math.floor(xp / 2) };
};

const withinCaps = (reward, day) =>
  day.xp >= DAILY_CAP.xp
    ? NOTHING
    : {
        xp: Math.min(reward.xp, DAILY_CAP.xp - day.xp),
        coins: clamp(DAILY_CAP.coins - day.coins, 0, reward.coins),
      };

/** What a session pays, given the totals of its day so far. */
export const rewardFor = ({ kind, durationSec }, day) => {
  const isEyeLevel = kind === 'eyeLevel';
  const isEyeLevelSpent =
    isEyeLevel && day.eyeLevelCount >= EYE_LEVEL_REWARDS_PER_DAY;
  const usual = isEyeLevel ? EYE_LEVEL_REWARD : routineReward(durationSec);
  const due = isEyeLevelSpent ? NOTHING : usual;
  const paid = withinCaps(due, day);
  const isCapped = day.xp + paid.xp >= DAILY_CAP.xp;
  const areOnlyCoinsCut = !isCapped && paid.coins < due.coins;
  return { ...paid, isCapped, areOnlyCoinsCut, isEyeLevelSpent };
};

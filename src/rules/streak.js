import { daysBetween } from '../utils/calendar';

const WELCOME_GAP_DAYS = 3;

// Travel can put the last care this far ahead. Further is a wrong clock.
const TRAVEL_DAYS = 2;

const daysSinceCare = ({ lastCareDate }, today) =>
  lastCareDate === null ? Infinity : daysBetween(lastCareDate, today);

/** Both widgets apply this same rule while the app is closed. */
export const shownStreak = (progress, today) =>
  daysSinceCare(progress, today) <= 1 ? progress.currentStreak : 0;

export const streakAfterSession = (progress, today) => {
  const gap = daysSinceCare(progress, today);
  const currentStreak = shownStreak(progress, today) + (gap > 0 ? 1 : 0);
  const hasTravelled = gap < 0 && gap >= -TRAVEL_DAYS;
  return {
    currentStreak,
    longestStreak: Math.max(progress.longestStreak, currentStreak),
    lastCareDate: hasTravelled ? progress.lastCareDate : today,
  };
};

export const isWelcomeDue = (progress, today) =>
  progress.lastCareDate !== null &&
  progress.welcomeShownForDate !== today &&
  daysSinceCare(progress, today) >= WELCOME_GAP_DAYS;

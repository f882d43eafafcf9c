// Enough dates that no change of time zone needs the history.
const RECENT_DAYS_KEPT = 3;

export const emptyDay = date => ({ date, xp: 0, coins: 0, eyeLevelCount: 0 });

export const totalsOn = (records, date) =>
  records.recentDays.find(day => day.date === date);

export const withSessionCounted = (records, session) => {
  const day =
    totalsOn(records, session.localDate) ?? emptyDay(session.localDate);
  const counted = {
    date: day.date,
    xp: day.xp + session.xpGained,
    coins: day.coins + session.coinsGained,
    eyeLevelCount: day.eyeLevelCount + (session.kind === 'eyeLevel' ? 1 : 0),
  };
  const others = records.recentDays.filter(other => other !== day);
  return {
    ...records,
    recentDays: [counted, ...others].slice(0, RECENT_DAYS_KEPT),
  };
};

/** Whether a clock set far back has reached a date that only the history knows. */
export const isOnlyInHistory = (records, date) =>
  !totalsOn(records, date) && date <= (records.tallies.latestCareDate ?? '');

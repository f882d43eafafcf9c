import { items } from '../src/content/items';
import { dailyRoutineOn, routines } from '../src/content/routines';
import { routineSession, completeSession } from '../src/rules/completion';
import { freshRecords } from '../src/rules/freshRecords';
import { afterPurchase } from '../src/rules/wardrobe';
import { dateOf, DAY_MS, isoOf } from '../src/utils/calendar';
import { range } from '../src/utils/numbers';
import { randomId } from '../src/utils/randomId';
import { toPlainRecords } from './phone/plainRecords';

const CHEAPEST_FIRST = [...items].sort((one, other) => one.price - other.price);

/**
 * Plays `days` of care through the real rules, ending `daysAgo` before `now`.
 * Each day opens with the daily minute, and a shopper buys the cheapest item
 * as soon as they can. Gives plain records.
 */
export const liveThrough = (
  now,
  { days, daysAgo = 1, perDay = 1, isShopper = false, onDay },
) => {
  let records = {
    ...freshRecords,
    settings: { ...freshRecords.settings, safetyAcknowledged: true },
  };
  const sessions = [];

  for (const day of range(days)) {
    const moment = {
      ...now,
      epochMs: now.epochMs - (daysAgo + days - 1 - day) * DAY_MS,
    };
    for (const turn of range(perDay)) {
      const routine = turn
        ? routines[(day * 5 + turn * 3) % routines.length]
        : dailyRoutineOn(dateOf(moment));
      const begun = {
        ...routineSession(routine),
        id: randomId(),
        startedAt: isoOf(moment),
      };
      ({ records } = completeSession(
        { ...records, unloggedSessions: [] },
        begun,
        moment,
      ));
      sessions.push(...records.unloggedSessions);
    }
    const wanted =
      isShopper &&
      CHEAPEST_FIRST.find(item => !(item.id in records.ownedItems));
    records = wanted ? afterPurchase(records, wanted, moment) : records;
    onDay?.(records);
  }
  return toPlainRecords(records, sessions);
};

export const samples = {
  Fresh: () => ({}),
  'Back after five days': now => liveThrough(now, { days: 4, daysAgo: 5 }),
  'About to grow': now => liveThrough(now, { days: 74 }),
  'A year in': now => liveThrough(now, { days: 365, isShopper: true }),
  'In full bloom': now => liveThrough(now, { days: 1000, perDay: 3 }),
};

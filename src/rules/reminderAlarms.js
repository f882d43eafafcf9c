import { addDays, dateOf, epochMsAt, weekdayOf } from '../utils/calendar';
import { range } from '../utils/numbers';
import { EVERY_WEEKDAY } from './reminderTimes';

/*
 * A plan is { times, weekdays, quietUntilMs }, and an alarm is a reminder with an
 * `id` and, unless it comes only once, how it `repeats`. An id ends in its slot,
 * and stays the same while the settings do, so that a renewal replaces in place.
 */

const MOST_ON_IOS = 64;
// An alarm that falls due while it is being set would be refused.
const SETTING_MS = 5000;

const reminderOn = (date, { time, slot }, momentAt) => {
  // Daylight saving may begin or end before then. It never does by day.
  const offsetNear = offset =>
    momentAt(epochMsAt(date, time, offset)).utcOffsetMin;
  const atMs = epochMsAt(date, time, offsetNear(offsetNear(0)));
  return { date, time, slot, atMs };
};

/** From now until `days` dates on, in order, quieted or not: { date, time, slot, atMs }. */
export const remindersAhead = ({ times, weekdays }, days, now, momentAt) =>
  range(days + 1)
    .map(day => addDays(dateOf(now), day))
    .filter(date => weekdays.includes(weekdayOf(date)))
    .flatMap(date =>
      times.map((time, slot) => reminderOn(date, { time, slot }, momentAt)),
    )
    .filter(({ atMs }) => atMs > now.epochMs + SETTING_MS);

const daily = reminder => ({
  ...reminder,
  id: `daily-${reminder.slot}`,
  repeats: 'daily',
});

const weekly = reminder => ({
  ...reminder,
  id: `weekly-${weekdayOf(reminder.date)}-${reminder.slot}`,
  repeats: 'weekly',
});

export const slotOfAlarm = id => Number(id.split('-').at(-1));

const isFirstOfId = ({ id }, index, alarms) =>
  alarms.findIndex(alarm => alarm.id === id) === index;

/** Android honours a repeat's first date, so a quieted one just starts later. */
export const androidAlarms = (plan, now, momentAt) =>
  remindersAhead(plan, 7, now, momentAt)
    .filter(({ atMs }) => atMs > plan.quietUntilMs)
    .map(plan.weekdays.length === EVERY_WEEKDAY.length ? daily : weekly)
    .filter(isFirstOfId);

/** iOS does not, so a quieted repeat becomes single alarms for as many weeks as fit. */
export const iosAlarms = (plan, now, momentAt) => {
  const week = remindersAhead(plan, 7, now, momentAt)
    .map(weekly)
    .filter(isFirstOfId);
  const kept = week.filter(({ atMs }) => atMs > plan.quietUntilMs);
  const quieted = week.filter(alarm => !kept.includes(alarm));
  const singlesFor = alarm =>
    range(Math.floor((MOST_ON_IOS - kept.length) / quieted.length)).map(
      index => ({
        ...reminderOn(addDays(alarm.date, 7 * (index + 1)), alarm, momentAt),
        id: index === 0 ? alarm.id : `single-${index}-${alarm.slot}`,
      }),
    );
  return [...kept, ...quieted.flatMap(singlesFor)];
};

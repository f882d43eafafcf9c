/*
 * A moment is { epochMs, utcOffsetMin }, a date 'YYYY-MM-DD', a month 'YYYY-MM'
 * and a time 'HH:mm'. Hermes keeps the time zone it started with, so nothing
 * here uses Date's local methods.
 */

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const wallMs = ({ epochMs, utcOffsetMin }) =>
  epochMs + utcOffsetMin * MINUTE_MS;
const utcDate = ms => new Date(ms).toISOString().slice(0, 10);

export const twoDigits = number => String(number).padStart(2, '0');

export const dateOf = moment => utcDate(wallMs(moment));

export const isoOf = moment => new Date(moment.epochMs).toISOString();

export const epochSecondsOf = moment => Math.floor(moment.epochMs / 1000);

const msIntoDay = moment => wallMs(moment) - Date.parse(dateOf(moment));

/** By the wall clock, from the start of `date`. It has a fraction. */
export const minutesSince = (date, moment) =>
  (wallMs(moment) - Date.parse(date)) / MINUTE_MS;

export const minutesIntoDay = moment =>
  Math.floor(msIntoDay(moment) / MINUTE_MS);

export const msUntilMidnight = moment => DAY_MS - msIntoDay(moment);

export const addDays = (date, days) =>
  utcDate(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** [year, month, day], as numbers. */
export const partsOf = date => date.split('-').map(Number);

/** Days since 1970 began. */
export const dayNumberOf = date => Date.parse(date) / DAY_MS;

export const dateOfDayNumber = days => utcDate(days * DAY_MS);

/** An instant and its date, stored small: [epoch seconds, days past UTC's date]. */
export const stampOf = (moment, date = dateOf(moment)) => [
  epochSecondsOf(moment),
  daysBetween(utcDate(moment.epochMs), date),
];

export const dateOfStamp = ([seconds, days]) =>
  utcDate(seconds * 1000 + days * DAY_MS);

/** Sunday is 0. */
export const weekdayOf = date => new Date(date).getUTCDay();

export const monthOf = date => date.slice(0, 7);

/** For a month's number. Spring is March to May. */
export const seasonOf = number =>
  ['winter', 'spring', 'summer', 'autumn'][Math.floor(number / 3) % 4];

export const addMonths = (month, months) => {
  const [year, number] = month.split('-').map(Number);
  const count = year * 12 + number - 1 + months;
  return `${Math.floor(count / 12)}-${twoDigits((count % 12) + 1)}`;
};

export const minutesOf = time => {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
};

export const timeOf = minutes =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const epochMsAt = (date, time, utcOffsetMin) =>
  Date.parse(date) + (minutesOf(time) - utcOffsetMin) * MINUTE_MS;

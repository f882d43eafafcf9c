import { dateOf, daysBetween, minutesSince, seasonOf } from '../utils/calendar';
import { cosDeg, sinDeg } from '../utils/numbers';
import { festivalOn } from './festivals';

export const HOURS = ['dawn', 'day', 'dusk', 'night'];

const DAY_MINUTES = 24 * 60;

const WEATHERS = [
  { id: 'snow', first: '01-01', last: '02-29' },
  { id: 'petals', first: '03-25', last: '04-30' },
  { id: 'fireflies', first: '06-01', last: '07-20', only: 'night' },
  { id: 'leaves', first: '10-15', last: '12-10' },
  { id: 'snow', first: '12-22', last: '12-31' },
];

/** The minute at which each of `HOURS` begins, by the sun of central Japan. */
const hourStartsOn = date => {
  const degrees = (daysBetween('2000-12-21', date) * 360) / 365.2422;
  const noon = 710 + 10 * sinDeg(2 * degrees) + 7 * sinDeg(degrees - 13);
  const halfDay = 365 - 71 * cosDeg(degrees);
  const [sunrise, sunset] = [noon - halfDay, noon + halfDay];
  return [sunrise - 50, sunrise + 100, sunset - 70, sunset + 50].map(
    Math.round,
  );
};

const readClock = moment => {
  const date = dateOf(moment);
  const minutes = minutesSince(date, moment);
  const starts = hourStartsOn(date);
  const begun = starts.filter(start => start <= minutes).length;
  return {
    hour: HOURS[begun - 1] ?? 'night',
    minutesLeft: (starts[begun] ?? DAY_MINUTES) - minutes,
  };
};

export const hourAt = moment => readClock(moment).hour;

/** Until the next of `HOURS` begins, or midnight if that is sooner. */
export const msUntilHourTurns = moment =>
  Math.ceil(readClock(moment).minutesLeft * 60_000);

/** What the garden is like, from the calendar and the clock alone. */
export const ambienceOn = (date, hour) => {
  const month = Number(date.slice(5, 7));
  const day = date.slice(5);
  const weather = WEATHERS.find(
    ({ first, last, only = hour }) =>
      day >= first && day <= last && only === hour,
  );
  return {
    hour,
    season: seasonOf(month),
    month,
    festival: festivalOn(date),
    weather: weather?.id ?? null,
  };
};

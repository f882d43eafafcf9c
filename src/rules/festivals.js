import { addDays } from '../utils/calendar';

// 十五夜 is 8/15 of the old lunar calendar. These are its days counted from the
// end of August, for each year from 2025 to 2099.
const FIRST_MOON_YEAR = 2025;
const HARVEST_MOONS = [
  36, 25, 15, 33, 22, 12, 31, 19, 8, 27, 16, 34, 24, 13, 32, 21, 10, 28, 17, 35,
  25, 15, 34, 22, 11, 30, 19, 7, 26, 16, 35, 24, 13, 32, 21, 9, 28, 17, 36, 25,
  15, 33, 23, 11, 29, 19, 8, 26, 16, 35, 24, 12, 31, 20, 10, 28, 17, 36, 26, 14,
  33, 22, 11, 29, 19, 8, 27, 16, 35, 24, 13, 31, 20, 10, 29,
];

const harvestMoonOf = year => {
  const days = HARVEST_MOONS[year - FIRST_MOON_YEAR];
  return days && addDays(`${year}-08-31`, days).slice(5);
};

// 節分 is the eve of 立春, which drifts against the leap years.
const setsubunOf = year => {
  const years = year - 1901;
  const day = Math.floor(3.8693 + 0.242713 * years) - Math.floor(years / 4);
  return `02-0${day}`;
};

// Decorations that people put up ahead of the day are up ahead of it here too.
const festivalsOf = year => [
  ['newYear', '01-01', '01-07'],
  ['setsubun', setsubunOf(year)],
  ['hinamatsuri', '03-01', '03-03'],
  ['childrensDay', '05-01', '05-05'],
  ['tanabata', '07-05', '07-07'],
  ['summerFestival', '08-01', '08-03'],
  ['tsukimi', harvestMoonOf(year)],
  ['halloween', '10-31'],
  ['christmas', '12-23', '12-25'],
];

export const festivalOn = date => {
  const day = date.slice(5);
  const found = festivalsOf(Number(date.slice(0, 4))).find(
    ([, first, last = first]) => day >= first && day <= last,
  );
  return found?.[0] ?? null;
};

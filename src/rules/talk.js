import topics from '../content/data/talk.json';
import { dateOf, daysBetween, minutesIntoDay } from '../utils/calendar';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'];

const PARTS_OF_DAY = [
  { part: 'night', untilHour: 4 },
  { part: 'morning', untilHour: 11 },
  { part: 'day', untilHour: 17 },
  { part: 'evening', untilHour: 21 },
  { part: 'night', untilHour: 24 },
];

export const linesFor = (moment, stage, isDone) => {
  const hour = minutesIntoDay(moment) / 60;
  const month = Number(dateOf(moment).slice(5, 7));
  const situation = {
    part: PARTS_OF_DAY.find(({ untilHour }) => hour < untilHour).part,
    season: SEASONS[Math.floor(month / 3) % 4],
    stage,
    isDone,
  };
  return topics
    .filter(({ when }) =>
      Object.keys(when).every(key => when[key] === situation[key]),
    )
    .flatMap(topic => topic.lines);
};

/** Each day opens on another line, and each tap moves on to the next. */
export const lineFor = (moment, stage, isDone, taps) => {
  const lines = linesFor(moment, stage, isDone);
  const day = Math.abs(daysBetween('1970-01-01', dateOf(moment)));
  return lines[(day * 7 + taps) % lines.length];
};

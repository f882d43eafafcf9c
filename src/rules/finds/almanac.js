import { flowers } from '../../content/flowers';
import { microSeasons } from '../../content/microSeasons';
import { partsOf } from '../../utils/calendar';

// The days of a month on which its three flowers come into bloom.
const OPENING_DAYS = [1, 4, 14];

const LATEST_FIRST = [...microSeasons].sort((one, other) =>
  one.from < other.from ? 1 : -1,
);

/** What care on `date` plants: the month's flowers that are open take turns. */
export const flowerOn = date => {
  const [, month, day] = partsOf(date);
  const opened = OPENING_DAYS.filter(opening => opening <= day);
  const turn = (opened.length - 1 + day - opened.at(-1)) % opened.length;
  return flowers.filter(flower => flower.month === month)[turn];
};

export const microSeasonOn = date => {
  const day = date.slice(5);
  return LATEST_FIRST.find(({ from }) => from <= day);
};

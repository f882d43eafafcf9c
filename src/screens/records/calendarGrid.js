import { scaledType } from '../../constants/tokens';
import { useWindow } from '../../context/display';
import { bunch } from '../../drawing/copies';
import { flowerOn } from '../../rules/finds/almanac';
import { BLOOM_BOX, bloomShapes } from '../../scenery/flowers';
import { partsOf, weekdayOf } from '../../utils/calendar';
import { clamp } from '../../utils/numbers';

const BLOOM_SIZE = 26;
const FOOT = 5;
const MOST_WEEKS = 6;
const PAGE_MARGINS = 40;
const UNITS_PER_POINT = BLOOM_BOX[2] / BLOOM_SIZE;

const inUnits = lengths => lengths.map(points => points * UNITS_PER_POINT);

/** A day is 44 points wide, even if that takes some of the page's margin. */
export const useDaySize = () => {
  const { width, fontScale } = useWindow();
  return {
    width: clamp(Math.floor((width - PAGE_MARGINS) / 7), 44, 64),
    height: Math.ceil(scaledType('caption', fontScale)[1]) + BLOOM_SIZE + FOOT,
  };
};

/**
 * The blooms of a month's `dates` as one picture to lay over its days. A month
 * has three flowers, so a full one takes no more elements than three days do.
 */
export const bloomsOver = (dates, { width, height }) => {
  const spots = {};
  for (const date of dates) {
    const column = weekdayOf(date);
    const row = Math.ceil((partsOf(date)[2] - 1 - column) / 7);
    (spots[flowerOn(date).id] ??= []).push(
      inUnits([
        (column + 0.5) * width,
        (row + 1) * height - BLOOM_SIZE / 2 - FOOT,
      ]),
    );
  }
  return {
    shapes: Object.keys(spots).flatMap(id =>
      bunch(bloomShapes(id), ...spots[id]),
    ),
    box: inUnits([0, 0, 7 * width, MOST_WEEKS * height]),
  };
};

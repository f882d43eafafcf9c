import { visitors } from '../../content/visitors';
import { addDays, dayNumberOf, partsOf } from '../../utils/calendar';
import { inTurn } from '../../utils/lists';
import { microSeasonOn } from './almanac';

// Meetings fall midway between the starts of the 72 seasons, one in each at most.
const DAYS_INTO_SEASON = 2;
const DAYS_APART = 4;

const datesMet = (finds, visitor) => finds.visitor[visitor.id] ?? [];

const isFriend = (finds, visitor) =>
  datesMet(finds, visitor).length >= visitor.meetings.length;

const visitorsAbout = date => {
  const [, month] = partsOf(date);
  return visitors.filter(({ months }) => months.includes(month));
};

const monthsHere = ({ months }, date) => months.indexOf(partsOf(date)[1]);

// Only dates near this one count, so that one left by a fast clock blocks nothing.
const isMeetingDue = (finds, date) => {
  const met = Object.values(finds.visitor).flat();
  const [lastCare] = finds.recentDates;
  if (met.length === 0) {
    return lastCare !== undefined;
  }
  const [from, to] = [addDays(date, -DAYS_APART), addDays(date, DAYS_APART)];
  return (
    !met.includes(lastCare) &&
    !met.some(other => from < other && other < to) &&
    microSeasonOn(date) === microSeasonOn(addDays(date, -DAYS_INTO_SEASON))
  );
};

/** Whom a new day of care brings: one half known, or else the latest to arrive. */
export const visitorDue = (finds, date) => {
  const [next] = visitorsAbout(date)
    .filter(visitor => !isFriend(finds, visitor))
    .sort(
      (one, other) =>
        datesMet(finds, other).length - datesMet(finds, one).length ||
        monthsHere(one, date) - monthsHere(other, date),
    );
  return next && isMeetingDue(finds, date)
    ? { visitor: next, meeting: datesMet(finds, next).length }
    : null;
};

// On two days in three, the friends who are about take turns.
const friendOn = (finds, date) => {
  const friends = visitorsAbout(date).filter(one => isFriend(finds, one));
  const day = dayNumberOf(date);
  const turn = day - Math.floor(day / 3);
  return day % 3 === 0 ? undefined : inTurn(friends, turn);
};

/** Who is in the garden after care on `date`: { visitor, meeting }, or null. */
export const visitOn = (finds, date) => {
  const met = visitors.find(one => datesMet(finds, one).includes(date));
  if (met) {
    return { visitor: met, meeting: datesMet(finds, met).indexOf(date) };
  }
  const friend = friendOn(finds, date);
  return friend
    ? { visitor: friend, meeting: friend.meetings.length - 1 }
    : null;
};

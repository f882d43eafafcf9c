import {
  dateOf,
  epochSecondsOf,
  isoOf,
  minutesOf,
  minutesSince,
  timeOf,
} from '../utils/calendar';

const GRACE_ENDS = minutesOf('24:10');

const isStartDateOpen = ({ startDate }, moment) => {
  const minutes = minutesSince(startDate, moment);
  return minutes >= 0 && minutes <= GRACE_ENDS;
};

export const startedAt = (session, moment) => ({
  ...session,
  startedAt: isoOf(moment),
  startDate: dateOf(moment),
});

/** A session taken up on another day counts as begun then. */
export const resumedAt = (begun, moment) =>
  isStartDateOpen(begun, moment) ? begun : startedAt(begun, moment);

/** The date it ends on, unless it is a day's only care and ran just past midnight. */
export const dateOfSession = (begun, moment, hasCareOn) =>
  isStartDateOpen(begun, moment) && !hasCareOn(begun.startDate)
    ? begun.startDate
    : dateOf(moment);

/** Past the midnight that ends `date`, it reads as a timetable does: 24:03. */
export const localTimeOf = (moment, date = dateOf(moment)) =>
  timeOf(Math.floor(minutesSince(date, moment)));

/** The zone of `sessions`, oldest first, as [from this epoch second, UTC offset]. */
export const offsetsOf = (sessions, momentAt) =>
  sessions
    .map(session => momentAt(Date.parse(session.completedAt)))
    .filter(
      (moment, index, all) =>
        moment.utcOffsetMin !== all[index - 1]?.utcOffsetMin,
    )
    .map(moment => [epochSecondsOf(moment), moment.utcOffsetMin]);

const momentBy = (offsets, epochMs) => {
  const [, utcOffsetMin = 0] =
    offsets.findLast(([from]) => from * 1000 <= epochMs) ?? offsets[0] ?? [];
  return { epochMs, utcOffsetMin };
};

/** Sessions of format 1 have no local time, and are read by `pastOffsets`. */
export const shownTimeOf = (session, pastOffsets) =>
  session.localTime ??
  localTimeOf(momentBy(pastOffsets, Date.parse(session.completedAt)));

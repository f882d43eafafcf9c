import { seasonOf } from '../utils/calendar';
import { findById } from '../utils/lists';
import { flowers } from './flowers';
import { microSeasons } from './microSeasons';
import { visitors } from './visitors';

/* A find is { kind, id }. A visitor's also has its `meeting`, from 0. */

export const findables = {
  visitor: visitors,
  flower: flowers,
  microSeason: microSeasons,
};

export const FIND_KINDS = Object.keys(findables);

/** A find's row of content. Every kind has a `name` and a `line`. */
export const contentOf = ({ kind, id, meeting = 0 }) => {
  const row = findById(findables[kind])(id);
  return { ...row, ...row.meetings?.[meeting] };
};

/** The months in which to look, from the first. */
export const monthsOf = find => {
  const { months, month, from } = contentOf(find);
  return months ?? [month ?? parseInt(from, 10)];
};

export const seasonOfFind = find => {
  const months = monthsOf(find);
  return seasonOf(months[Math.floor((months.length - 1) / 2)]);
};

import { FLOWER_BOX, flowerShapes } from './flowers';
import { MICRO_SEASON_BOX, microSeasonShapes } from './microSeasons';
import { VISITOR_BOX, visitorShapes } from './visitors';

const DRAWINGS = {
  visitor: visitorShapes,
  flower: flowerShapes,
  microSeason: microSeasonShapes,
};

export const FIND_BOXES = {
  visitor: VISITOR_BOX,
  flower: FLOWER_BOX,
  microSeason: MICRO_SEASON_BOX,
};

/** What lies behind a find, and the shade of one not yet found. */
export const SEASON_TINTS = {
  spring: { ground: '#FDE9EE', shade: '#DDB0BD' },
  summer: { ground: '#E2F5E6', shade: '#9CC7A7' },
  autumn: { ground: '#FFEFD6', shade: '#DDBB8A' },
  winter: { ground: '#E3EEFB', shade: '#A5BCDA' },
};

export const findShapes = ({ kind, id, meeting }) =>
  DRAWINGS[kind](id, meeting);

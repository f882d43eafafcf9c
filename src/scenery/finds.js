import { FLOWER_BOX, flowerShapes } from './flowers';
import { MICRO_SEASON_BOX, microSeasonShapes } from './microSeasons';
import { VISITOR_BOX, visitorShapes } from './visitors';

// Functions, so that showing one kind loads no drawings of the others.
const STILLS = {
  visitor: (id, meeting) => ({
    shapes: visitorShapes(id, meeting),
    box: VISITOR_BOX,
  }),
  flower: id => ({ shapes: flowerShapes(id), box: FLOWER_BOX }),
  microSeason: id => ({ shapes: microSeasonShapes(id), box: MICRO_SEASON_BOX }),
};

/** What lies behind a find, and the shade of one not yet found. */
export const SEASON_TINTS = {
  spring: { ground: '#FDE9EE', shade: '#DDB0BD' },
  summer: { ground: '#E2F5E6', shade: '#9CC7A7' },
  autumn: { ground: '#FFEFD6', shade: '#DDBB8A' },
  winter: { ground: '#E3EEFB', shade: '#A5BCDA' },
};

/** A picture of a find, as { shapes, box }. */
export const findStill = ({ kind, id, meeting }) => STILLS[kind](id, meeting);

import { CHEERING } from '../character/motion/stances';
import { figureShapes } from '../character/stills';
import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle } from '../drawing/paths';
import { filled, placed } from '../drawing/shapes';
import { plate, sparkles } from './cardParts';

// Left clear for the find's words and its picture.
export const WORDS_BOX = [8, 10, 344, 52];
export const SUBJECT_BOX = [34, 66, 190, 190];

const SPARKLES = [
  [26, 92, 8],
  [246, 84, 6],
  [334, 104, 8],
];
const MEADOW = 'M0 236Q150 204 360 230V360H0Z';

/** The picture behind a shared find: めぶまる, glad to see it. */
export const findSceneShapes = (stage, outfit) => [
  filled(circle(129, 166, 104), inks.white, 0.6),
  sparkles(SPARKLES),
  filled(MEADOW, paints.lime),
  placed(
    { x: 288, y: 250, scale: 0.52 },
    figureShapes(CHEERING, stage, outfit),
  ),
  plate,
];

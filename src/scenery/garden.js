import { inks } from '../constants/tokens';
import { ellipse } from '../drawing/paths';
import { filled, outlined, placed } from '../drawing/shapes';
import { driftsOf } from './drifts';
import { flowerShapes } from './flowers';
import { groundColors, isSnowy } from './land';
import { motifs } from './motifs';

/*
 * One flower for each day of care. The newest stand large along the front, each
 * as itself. Older ones gather in drifts further back, so the garden only fills.
 */

// [x, y, scale], for the newest flower first.
const FRONT = [
  [-72, 76, 1.05],
  [72, 77, 0.92],
  [-122, 79, 0.88],
  [120, 73, 0.8],
  [-168, 75, 0.8],
  [167, 79, 0.88],
];

export const VISITOR_PLACE = { x: 112, y: 20, scale: 0.95 };

// A motif is drawn about its middle, this far above its foot.
const MOTIF_FOOT = 23;

const SNOW_CAPS = {
  tree: 'M-22.5-9Q-21-16.5-10.5-17C-7-27 7-27 10.5-17Q21-16.5 22.5-9Q18-6.5 14-10Q9-7 5-11.5Q0-8-5-11.5Q-10-7-14-10Q-18-6.5-22.5-9Z',
  cottage:
    'M-15.5-7L0-22L15.5-7Q11-4.5 8-8Q4-4.5 0-8Q-4-4.5-8-8Q-11-4.5-15.5-7Z',
};

const keepsakeShapes = ({ motif }, ambience) =>
  isSnowy(ambience) && SNOW_CAPS[motif]
    ? [...motifs[motif], outlined(SNOW_CAPS[motif], inks.white, 1.5)]
    : motifs[motif];

const footOf = ({ place }) => place.y + MOTIF_FOOT * place.scale;

const shadowsOf = keepsakes =>
  keepsakes
    .filter(({ place }) => place.depth === undefined)
    .map(row =>
      ellipse(
        row.place.x,
        footOf(row),
        22 * row.place.scale,
        4.5 * row.place.scale,
      ),
    )
    .join('');

/**
 * The garden after `careDays`. `recent` and `kinds` are ids of flowers: the
 * newest, and all that were found.
 */
export const gardenShapes = ({
  careDays,
  recent,
  kinds,
  keepsakes,
  ambience,
}) => {
  const leaves = groundColors(ambience).bed;
  const front = recent.slice(0, FRONT.length);
  const standing = [
    ...driftsOf(careDays - front.length, kinds, leaves),
    ...keepsakes.map(row => ({
      y: row.place.depth ?? footOf(row),
      shapes: [placed(row.place, keepsakeShapes(row, ambience))],
    })),
    ...front.map((id, age) => {
      const [x, y, scale] = FRONT[age];
      return {
        y,
        shapes: [placed({ x, y, scale, flipped: x > 0 }, flowerShapes(id))],
      };
    }),
  ];
  return [
    ...(keepsakes.length ? [filled(shadowsOf(keepsakes), leaves, 0.45)] : []),
    ...standing
      .sort((one, other) => one.y - other.y)
      .flatMap(thing => thing.shapes),
  ];
};

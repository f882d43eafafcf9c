import { ellipse } from '../drawing/paths';
import { filled, placed } from '../drawing/shapes';
import { driftsOf } from './drifts';
import { flowerShapes } from './flowers';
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
 * newest, and all that were found. `leaves` is the colour of the season's green.
 */
export const gardenShapes = ({
  careDays,
  recent,
  kinds,
  keepsakes,
  leaves,
}) => {
  const front = recent.slice(0, FRONT.length);
  const standing = [
    ...driftsOf(careDays - front.length, kinds, leaves),
    ...keepsakes.map(row => ({
      y: row.place.depth ?? footOf(row),
      shapes: [placed(row.place, motifs[row.motif])],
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

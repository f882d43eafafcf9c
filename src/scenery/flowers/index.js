import { autumn } from './autumn';
import { spring } from './spring';
import { summer } from './summer';
import { winter } from './winter';

/*
 * Each flower is { color, bloom(color), plant(bloom, color) }: the bloom is
 * drawn about (0, 0), and the plant carries copies of it.
 */
const drawings = { ...spring, ...summer, ...autumn, ...winter };

const drawnOnce = draw => {
  const drawn = {};
  return id => (drawn[id] ??= draw(id));
};

export const FLOWER_BOX = [-30, -58, 60, 60];
export const BLOOM_BOX = [-18, -18, 36, 36];

/** What a drift of this flower looks like from afar. */
export const flowerColor = id => drawings[id].color;

/** The bloom alone, for where the whole plant would be too small to know. */
export const bloomShapes = drawnOnce(id => drawings[id].bloom(flowerColor(id)));

/** The whole plant, rooted at (0, 0). */
export const flowerShapes = drawnOnce(id =>
  drawings[id].plant(bloomShapes(id), flowerColor(id)),
);

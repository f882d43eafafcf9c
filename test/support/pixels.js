import { PNG } from 'pngjs';
import { renderShapes } from '../../scripts/art/renderShapes';
import { range } from '../../src/utils/numbers';

export const draw = (shapes, box, width = 100, gradient) =>
  PNG.sync.read(renderShapes(shapes, box, width, gradient));

export const changedPixels = ({ data: one }, { data: other }) => {
  let count = 0;
  for (let at = 0; at < one.length; at += 4) {
    count += one.readUInt32LE(at) === other.readUInt32LE(at) ? 0 : 1;
  }
  return count;
};

/** The fewest pixels by which any of `pictures` differs from the one before. */
export const leastChange = pictures =>
  Math.min(
    ...pictures
      .slice(1)
      .map((picture, index) => changedPixels(picture, pictures[index])),
  );

/** The edges of `box` that `shapes` reach past. */
export const edgesCrossed = (shapes, [left, top, across, down]) => {
  const { data, width, height } = draw(
    shapes,
    [left - 2, top - 2, across + 4, down + 4],
    Math.round(across / 2) + 2,
  );
  const isInked = (x, y) => data[(y * width + x) * 4 + 3] > 64;
  return Object.entries({
    top: range(width).some(x => isInked(x, 0)),
    bottom: range(width).some(x => isInked(x, height - 1)),
    left: range(height).some(y => isInked(0, y)),
    right: range(height).some(y => isInked(width - 1, y)),
  }).flatMap(([edge, isCrossed]) => (isCrossed ? [edge] : []));
};

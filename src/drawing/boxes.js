/* A box is [x, y, width, height]. */

/** The smallest box of whole units that holds discs given as [x, y, radius]. */
export const boxAround = discs => {
  const edge = (axis, way) =>
    way * Math.ceil(Math.max(...discs.map(disc => disc[axis] * way + disc[2])));
  const [left, top] = [edge(0, -1), edge(1, -1)];
  return [left, top, edge(0, 1) - left, edge(1, 1) - top];
};

export const cutBelow = ([x, y, width, height], bottom) => [
  x,
  y,
  width,
  Math.min(height, Math.ceil(bottom - y)),
];

'worklet';

import { angleOf, cosDeg, sinDeg } from '../utils/numbers';

const HIDDEN = 0.001;

export const isHiding = matrix => Math.hypot(matrix[2], matrix[3]) < 2 * HIDDEN;

/** Compares two matrices, or two paths. */
export const isSamePart = (one, other) =>
  Array.isArray(one)
    ? one.every((value, index) => value === other[index])
    : one === other;

/** An SVG matrix. A scale of zero hides, yet leaves the matrix invertible. */
export const matrixAt = (point, degrees, scaleX, scaleY) => {
  const cos = cosDeg(degrees);
  const sin = sinDeg(degrees);
  const [x, y] = scaleX > HIDDEN ? [scaleX, scaleY] : [HIDDEN, HIDDEN];
  return [cos * x, sin * x, -sin * y, cos * y, point[0], point[1]];
};

/** The same placing as a view's `transform`. */
export const transformOf = ([a, b, c, d, x, y]) => [
  { translateX: x },
  { translateY: y },
  { rotate: `${angleOf(b, a).toFixed(3)}deg` },
  { scaleX: Math.hypot(a, b) },
  { scaleY: Math.hypot(c, d) },
];

/** Fits a box into a view of that size, centred on the view's bottom edge. */
export const fitting = ([x, y, width, height], viewWidth, viewHeight) => {
  const scale = Math.min(viewWidth / width, viewHeight / height);
  return matrixAt(
    [
      viewWidth / 2 - (x + width / 2) * scale,
      viewHeight - (y + height) * scale,
    ],
    0,
    scale,
    scale,
  );
};

'worklet';

import { cosDeg, sinDeg } from '../utils/numbers';

/** An SVG matrix. A scale of zero hides, yet leaves the matrix invertible. */
export const matrixAt = (point, degrees, scaleX, scaleY) => {
  const cos = cosDeg(degrees);
  const sin = sinDeg(degrees);
  const [x, y] = scaleX > 0.001 ? [scaleX, scaleY] : [0.001, 0.001];
  return [cos * x, sin * x, -sin * y, cos * y, point[0], point[1]];
};

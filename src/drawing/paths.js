'worklet';

import { cosDeg, sinDeg } from '../utils/numbers';

/* Builders of SVG path data. A point is [x, y], with y growing downward. */

const short = value => Math.round(value * 100) / 100;

const pair = (x, y) => `${short(x)} ${short(y)}`;

/** Draws nothing, for a layer that is hidden in this frame. */
export const NO_PATH = 'M0 0';

/** The point `radius` from (x, y), `degrees` clockwise from the top. */
export const pointAround = (x, y, radius, degrees) => [
  x + radius * sinDeg(degrees),
  y - radius * cosDeg(degrees),
];

export const ellipse = (x, y, radiusX, radiusY, degrees = 0) => {
  const dx = radiusX * cosDeg(degrees);
  const dy = radiusX * sinDeg(degrees);
  const start = pair(x - dx, y - dy);
  const arc = `A${pair(radiusX, radiusY)} ${short(degrees)} 0 1 `;
  return `M${start}${arc}${pair(x + dx, y + dy)}${arc}${start}Z`;
};

export const circle = (x, y, radius) => ellipse(x, y, radius, radius);

export const dots = (radius, centres) =>
  centres.map(centre => circle(centre[0], centre[1], radius)).join('');

export const roundedRect = (x, y, width, height, radius) => {
  const corner = `a${pair(radius, radius)} 0 0 1 `;
  const across = short(width - 2 * radius);
  const down = short(height - 2 * radius);
  return (
    `M${pair(x + radius, y)}h${across}${corner}${pair(radius, radius)}` +
    `v${down}${corner}${pair(-radius, radius)}` +
    `h${-across}${corner}${pair(-radius, -radius)}` +
    `v${-down}${corner}${pair(radius, -radius)}Z`
  );
};

export const polyline = points =>
  `M${points.map(point => pair(point[0], point[1])).join('L')}`;

export const polygon = points => `${polyline(points)}Z`;

/** A single bend from `from` to `to`, pulled toward `control`. */
export const bend = (from, control, to) =>
  `M${pair(from[0], from[1])}Q${pair(control[0], control[1])} ` +
  pair(to[0], to[1]);

const splineSegment = (before, from, to, after) =>
  `C${pair(
    from[0] + (to[0] - before[0]) / 6,
    from[1] + (to[1] - before[1]) / 6,
  )} ${pair(
    to[0] - (after[0] - from[0]) / 6,
    to[1] - (after[1] - from[1]) / 6,
  )} ${pair(to[0], to[1])}`;

const spline = (segments, pointAt) => {
  let path = `M${pair(pointAt(0)[0], pointAt(0)[1])}`;
  for (let i = 0; i < segments; i++) {
    path += splineSegment(
      pointAt(i - 1),
      pointAt(i),
      pointAt(i + 1),
      pointAt(i + 2),
    );
  }
  return path;
};

/** A smooth open line through every point. */
export const curve = points => {
  const last = points.length - 1;
  return spline(last, i => points[Math.min(last, Math.max(0, i))]);
};

/** A smooth closed outline through every point. */
export const blob = points => {
  const count = points.length;
  return `${spline(count, i => points[(i + count) % count])}Z`;
};

'worklet';

import { cosDeg, mix, sinDeg } from '../utils/numbers';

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

/** A `share` of the way from one point, or box, to another. */
export const between = (from, to, share) =>
  from.map((value, axis) => mix(value, to[axis], share));

export const distance = (from, to) =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);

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

/** A line through `points` whose corners start to round `radius` early. */
export const roundedLine = (points, radius) => {
  const near = (corner, other) =>
    pair(
      ...between(corner, other, Math.min(1, radius / distance(corner, other))),
    );
  const stops = points.map((point, index) =>
    index === 0 || index === points.length - 1
      ? pair(...point)
      : `${near(point, points[index - 1])}Q${pair(...point)} ` +
        near(point, points[index + 1]),
  );
  return `M${stops.join('L')}`;
};

/** A closed outline from a point, two handles, a point, two handles and so on. */
export const cubicLoop = points => {
  const [start, ...rest] = points.map(point => pair(point[0], point[1]));
  return `M${start}C${rest.join(' ')} ${start}Z`;
};

/** A closed outline through [x, y, heading] knots. A heading of 0 is up. */
export const steeredLoop = knots =>
  cubicLoop(
    knots.flatMap((from, index) => {
      const to = knots[(index + 1) % knots.length];
      const reach = distance(from, to) * 0.37;
      return [
        from,
        pointAround(from[0], from[1], reach, from[2]),
        pointAround(to[0], to[1], -reach, to[2]),
      ];
    }),
  );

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

import { inks } from '../constants/tokens';
import { cosDeg, range, sinDeg } from '../utils/numbers';
import { isHiding, isSamePart } from './matrices';
import { NO_PATH, pointAround, polygon } from './paths';

/*
 * Every picture is a list of shapes: plain data, so that the app, the tests and
 * the icon script can all draw it. A shape is either a path,
 * { d, fill, stroke, strokeWidth, opacity }, or a group,
 * { matrix, opacity, children }. Line ends and corners are always round.
 */

const faded = (shape, opacity) =>
  opacity === undefined ? shape : { ...shape, opacity };

export const filled = (d, fill, opacity) => faded({ d, fill }, opacity);

export const outlined = (d, fill, strokeWidth = 3, stroke = inks.line) => ({
  d,
  fill,
  stroke,
  strokeWidth,
});

export const stroked = (d, stroke = inks.line, strokeWidth = 3, opacity) =>
  faded({ d, fill: 'none', stroke, strokeWidth }, opacity);

/** Groups shapes drawn around (0, 0) and puts them somewhere else. */
export const placed = (
  { x = 0, y = 0, scale = 1, degrees = 0, flipped = false, opacity },
  children,
) => {
  const cos = cosDeg(degrees) * scale;
  const sin = sinDeg(degrees) * scale;
  const across = flipped ? -1 : 1;
  return {
    matrix: [cos * across, sin * across, -sin, cos, x, y],
    opacity,
    children,
  };
};

/** Points around (x, y), clockwise from the top, taking the radii in turn. */
export const pointsAround = (x, y, count, ...radii) =>
  range(count).map(index =>
    pointAround(x, y, radii[index % radii.length], (360 * index) / count),
  );

export const star = (x, y, radius, points = 5) =>
  polygon(pointsAround(x, y, points * 2, radius, radius * points * 0.09));

/** The same picture, with each fill and line colour passed through a function. */
export const repainted = (shapes, fillOf, strokeOf = fillOf) =>
  shapes.map(shape =>
    shape.children
      ? { ...shape, children: repainted(shape.children, fillOf, strokeOf) }
      : {
          ...shape,
          fill: shape.fill === 'none' ? 'none' : fillOf(shape.fill),
          stroke: shape.stroke && strokeOf(shape.stroke),
        },
  );

/** The same picture in one fill and one line colour. */
export const silhouette = (shapes, fill, stroke = fill) =>
  repainted(
    shapes,
    () => fill,
    () => stroke,
  );

/**
 * Shapes from layers, whose `part`s name a path or a matrix in `geometry`. A
 * part that it lacks stays a layer.
 */
export const posed = (layers, geometry) =>
  layers.flatMap(layer => {
    const { part, ...shape } = layer;
    const value = geometry[part];
    if (value === undefined) {
      return layer;
    }
    if (shape.children) {
      return isHiding(value)
        ? []
        : { matrix: value, children: posed(shape.children, geometry) };
    }
    return value === NO_PATH ? [] : { ...shape, d: value };
  });

/** The parts that are the same in all of `geometries`. */
export const steadyPartsOf = ([first, ...others]) =>
  Object.fromEntries(
    Object.entries(first).filter(([part, value]) =>
      others.every(other => isSamePart(value, other[part])),
    ),
  );

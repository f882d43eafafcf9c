import { cosDeg, range, sinDeg } from '../utils/numbers';

/*
 * A picture costs a native view for each element, so copies of a part are
 * written into one path and never grouped. That takes path data of absolute
 * M, L, Q and C alone. A path's line is drawn over all of its fill, so parts
 * that overlap need an element each.
 */

const POINT = /(-?[\d.]+) ?(-?[\d.]+)/g;
const POINTS_IN = { L: 1, Q: 2, C: 3 };

export const tenths = value => Math.round(value * 10) / 10;

const copyAt = (d, [x, y, degrees = 0, scale = 1, across = scale]) => {
  const [cos, sin] = [cosDeg(degrees), sinDeg(degrees)];
  return d.replace(POINT, (_, right, down) => {
    const dx = right * across;
    const dy = down * scale;
    const left = tenths(x + dx * cos - dy * sin);
    return ` ${left} ${tenths(y + dx * sin + dy * cos)}`;
  });
};

/**
 * The path `d` at each spot, which is [x, y, degrees, scale, across].
 * `across` scales the width by itself, and mirrors when it is negative.
 */
export const copies = (d, ...spots) =>
  spots.map(spot => copyAt(d, spot)).join('');

/** All of `shapes` at each spot, with lines as thick as they were. */
export const bunch = (shapes, ...spots) =>
  shapes.map(shape => ({ ...shape, d: copies(shape.d, ...spots) }));

/** The path `d` turned about (0, 0) by each of `angles`. */
export const fan = (d, ...angles) =>
  copies(d, ...angles.map(degrees => [0, 0, degrees]));

export const ring = (count, d, start = 0) =>
  fan(d, ...range(count).map(index => start + (360 * index) / count));

const mirrored = d => d.replace(POINT, (_, x, y) => ` ${-x} ${y}`);

/** A path and its mirror image, such as two ears. */
export const both = d => d + mirrored(d);

/** One closed outline, from a half that starts and ends where x is 0 and names every segment. */
export const whole = half => {
  const wayBack = mirrored(half).match(POINT).reverse().slice(1);
  const segments = half
    .match(/[LQC]/g)
    .reverse()
    .map(command => command + wayBack.splice(0, POINTS_IN[command]).join(' '));
  return `${half}${segments.join('')}Z`;
};

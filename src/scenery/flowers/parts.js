import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { pointAround } from '../../drawing/paths';
import { outlined, stroked } from '../../drawing/shapes';
import { cosDeg, range, sinDeg } from '../../utils/numbers';
import { POINT } from '../symmetry';

/*
 * A picture costs a native view for each element, so copies of a part are
 * written into one path and never grouped. That takes path data of absolute
 * M, L, Q and C alone. A path's line is drawn over all of its fill, so parts
 * that overlap need an element each.
 */

const LINE_WIDTH = 1.25;
const STEM_GREEN = '#54A667';

const tenths = value => Math.round(value * 10) / 10;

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

/**
 * Petals in one outline. Neighbours meet `notch` from the centre, and a line
 * parts them inward to `seam`. `edge` is the top petal's path from its left
 * notch, lacking only its last point, the right notch.
 */
export const corolla = (count, notch, edge, seam = 0) => {
  const side = (radius, way) =>
    pointAround(0, 0, radius, (way * 180) / count)
      .map(tenths)
      .join(' ');
  const end = side(notch, 1);
  const petal = `${edge} ${end}L${side(seam, 1)} ${end}`;
  return `M${side(notch, -1)}${ring(count, petal)}Z`;
};

export const DISC =
  'M0-1C.55-1 1-.55 1 0C1 .55 .55 1 0 1C-.55 1-1 .55-1 0C-1-.55-.55-1 0-1Z';

export const discs = (radius, ...centres) =>
  copies(DISC, ...centres.map(([x, y]) => [x, y, 0, radius]));

export const heart = radius => discs(radius, [0, 0]);

/** Each grows upward from (0, 0), and is about 20 long. */
export const LEAF = {
  oval: 'M0 0C-8-4-7-14 0-20C7-14 8-4 0 0L0-12Z',
  slim: 'M0 0Q-6-10 0-20Q6-10 0 0Z',
  blade: 'M-1 0C-3-8-1-15 5-20C4-14 3-7 1 0Z',
  heart: 'M0-2C-11 5-13-11 0-19C13-11 11 5 0-2L0-11Z',
  toothed:
    'M0 0Q-6-1-7.5-7L-6-7.5-7-11.5-5-11.5-4.5-16-3-15.5 0-20 3-15.5 4.5-16 5-11.5 7-11.5 6-7.5 7.5-7Q6-1 0 0L0-12Z',
  lobed:
    'M0 0C-8-2-11-9-4-8C-10-12-7-17-3-14C-4-22 4-22 3-14C7-17 10-12 4-8C11-9 8-2 0 0L0-11Z',
  feathery: 'M0 0L0-19M-7-11L0-5 7-11M-5-17L0-11 5-17',
};

export const petals = (d, fill) => outlined(d, fill, LINE_WIDTH);

/** Petals so small or so many that the usual line would drown them. */
export const florets = (d, fill) => outlined(d, fill, 0.85);

export const leaves = (d, fill = inks.foliage) =>
  outlined(d, fill, LINE_WIDTH, inks.stem);

export const darkLeaves = d => leaves(d, STEM_GREEN);

export const stems = (d, width = 2) => stroked(d, STEM_GREEN, width);

export const branches = (d, width = 2.8) => stroked(d, paints.brown, width);

import { inks } from '../../constants/tokens';
import { copies } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { outlined, stroked } from '../../drawing/shapes';

const LINE_WIDTH = 1.25;
const STEM_GREEN = '#54A667';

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

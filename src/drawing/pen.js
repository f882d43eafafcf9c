import { inks } from '../constants/tokens';
import { dots } from './paths';
import { filled, outlined, stroked } from './shapes';

const WIDTH = 2.2;

export const solid = (d, fill) => outlined(d, fill, WIDTH);

export const line = (d, color = inks.line, width = WIDTH) =>
  stroked(d, color, width);

export const specks = (color, radius, ...centres) =>
  filled(dots(radius, centres), color);

export const eyes = (...centres) => specks(inks.line, 1.7, ...centres);

/** Overlapping circles inside one outline. */
export const puffs = (fill, radius, ...centres) => [
  outlined(dots(radius, centres), fill, WIDTH * 2),
  specks(fill, radius, ...centres),
];

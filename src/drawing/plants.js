import { inks } from '../constants/tokens';
import { copies, ring, tenths } from './copies';
import { paints } from './paints';
import { circle, dots, ellipse, pointAround } from './paths';
import { outlined, pointsAround } from './shapes';

const LEAF = 'M0 0C6-11 21-11 29 0C21 10 6 10 0 0Z';

const leavesAt = (...spots) =>
  outlined(copies(LEAF, ...spots), inks.foliage, 2.8, inks.stem);

/** A leaf growing from (x, y). At 0 degrees it points right. */
export const leaf = (x, y, degrees, scale) => leavesAt([x, y, degrees, scale]);

export const leafPair = (x, y, degrees, scale) =>
  leavesAt([x, y, -degrees, scale], [x, y, 180 + degrees, scale]);

/** Five round petals about (x, y), as one path. */
export const petalRing = (x, y, radius) =>
  dots(radius * 0.42, pointsAround(x, y, 5, radius * 0.6));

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

/** An outlined flower about (0, 0). `fills` colour its petals in turn. */
export const blossom = ({
  radius,
  fills,
  heart = paints.yellow,
  line = inks.line,
  lineWidth = 2.5,
}) => {
  const count = 5;
  const petalRadii = [(radius * 1.9) / count, radius * 0.42];
  return [
    ...pointsAround(0, 0, count, radius * 0.58).map((centre, index) =>
      outlined(
        ellipse(...centre, ...petalRadii, (360 * index) / count),
        fills[index % fills.length],
        lineWidth,
        line,
      ),
    ),
    outlined(circle(0, 0, radius * 0.3), heart, lineWidth, line),
  ];
};

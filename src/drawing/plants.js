import { inks } from '../constants/tokens';
import { paints } from './paints';
import { circle, dots, ellipse } from './paths';
import { outlined, placed, pointsAround } from './shapes';

/** A leaf growing from (x, y). At 0 degrees it points right. */
export const leaf = (x, y, degrees, scale = 1) =>
  placed({ x, y, degrees, scale }, [
    outlined(
      'M0 0C6-11 21-11 29 0C21 10 6 10 0 0Z',
      inks.foliage,
      2.8 / scale,
      inks.stem,
    ),
  ]);

export const leafPair = (x, y, degrees, scale) => [
  leaf(x, y, -degrees, scale),
  leaf(x, y, 180 + degrees, scale),
];

/** Five round petals about (x, y), as one path. */
export const petalRing = (x, y, radius) =>
  dots(radius * 0.42, pointsAround(x, y, 5, radius * 0.6));

/** An outlined flower about (0, 0). `fills` colour its petals in turn. */
export const blossom = ({
  radius,
  fills,
  count = 5,
  heart = paints.yellow,
  line = inks.line,
  lineWidth = 2.5,
}) => {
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

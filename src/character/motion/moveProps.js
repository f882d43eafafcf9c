import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle, ellipse } from '../../drawing/paths';
import { filled, outlined, placed, stroked } from '../../drawing/shapes';

const seed = (x, y, degrees) =>
  placed({ x, y, degrees }, [
    outlined('M-9-4Q0-17 9-4Q0 1-9-4Z', inks.white, 1.6),
    stroked('M0-2V9M0-2l-4-6M0-2l4-6', inks.line, 1.4),
    filled(circle(0, 10, 2.2), inks.line),
  ]);

const farBird = (x, y, scale) =>
  placed({ x, y, scale }, [
    outlined('M-14 0Q-6-11 0-2Q6-11 14 0Q6-3 0 4Q-6-3-14 0Z', inks.white, 2),
  ]);

const besideHead =
  (...shapes) =>
  ([x, y]) =>
    [placed({ x, y }, shapes)];

/** Small things that help a move to be read. Each is given the head's place. */
export const moveProps = {
  seeds: besideHead(seed(96, -12, 20), seed(122, -30, 35), seed(102, -52, 10)),
  birds: besideHead(farBird(112, -48, 1), farBird(90, -68, 0.75)),
  moon: besideHead(
    outlined(
      'M92-62A17 17 0 1 0 108-38A15 15 0 0 1 92-62Z',
      paints.yellow,
      2.4,
    ),
  ),
  mat: () => [outlined(ellipse(46, 1, 36, 7), paints.coral, 2.4)],
};

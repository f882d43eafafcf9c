import { inks } from '../../constants/tokens';
import { boxAround } from '../../drawing/boxes';
import { between, pointAround, polygon, polyline } from '../../drawing/paths';
import { stroked } from '../../drawing/shapes';
import { angleOf, mix, range } from '../../utils/numbers';

const POINTS = 16;
const DRIFT = 8;

const pointAt = ({ arc, path }, share) => {
  if (arc) {
    const [x, y, radius, from, to] = arc;
    return pointAround(x, y, radius, mix(from, to, share));
  }
  const [from, next, last] = path;
  const along = between(from, next, share);
  return last ? between(along, between(next, last, share), share) : along;
};

const headingOf = (from, to) => angleOf(to[0] - from[0], from[1] - to[1]);

/** An arrow along a `path` or an `arc`, with the way it drifts as it shows. */
export const arrowOf = (line, side, isReversed) => {
  const count = line.path?.length === 2 ? 2 : POINTS;
  const points = range(count)
    .map(index => index / (count - 1))
    .map(share => pointAt(line, isReversed ? 1 - share : share))
    .map(([x, y]) => [x * side, y]);
  const tip = points.at(-1);
  const heading = headingOf(points.at(-2), tip);
  const shaft = polyline(points);
  const head = polygon([
    pointAround(...tip, 2, heading),
    pointAround(...tip, 8.5, heading + 142),
    pointAround(...tip, 8.5, heading - 142),
  ]);
  const isLoop = line.arc && Math.abs(line.arc[4] - line.arc[3]) > 180;
  return {
    shapes: [
      stroked(shaft + head, inks.white, 9.5),
      stroked(shaft + head, inks.arrow, 5.5),
    ],
    box: boxAround([...points.map(point => [...point, 6]), [...tip, 15]]),
    drift: pointAround(0, 0, isLoop ? 0 : DRIFT, headingOf(points[0], tip)),
  };
};

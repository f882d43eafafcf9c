import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle, ellipse, polygon, roundedRect } from '../../drawing/paths';
import {
  filled,
  outlined,
  placed,
  pointsAround,
  stroked,
} from '../../drawing/shapes';
import { EYE_SPREAD } from '../rig/face';

/** A pair from one right-hand `lens`, drawn about the eye. */
const pairOf = ({
  lens,
  color,
  rim = 3,
  tint = inks.white,
  tintOpacity = 0.15,
  trim = [],
}) => ({
  color,
  shapes: [
    stroked('M-6-2Q0-6 6-2', color, 3),
    ...[-1, 1].map(side =>
      placed({ x: EYE_SPREAD * side, flipped: side < 0 }, [
        filled(lens, tint, tintOpacity),
        stroked(lens, color, rim),
        ...trim,
      ]),
    ),
  ],
});

export const glasses = {
  round: pairOf({ lens: circle(0, 0, 13.5), color: paints.brown }),
  square: pairOf({
    lens: roundedRect(-13, -10.5, 27, 21, 4),
    color: paints.slate,
    rim: 3.6,
  }),
  oval: pairOf({ lens: ellipse(0.5, 0, 14, 10), color: paints.red }),
  'half-moon': pairOf({
    lens: 'M-13-3C-13 17 14 17 14-3',
    color: paints.pine,
    rim: 3.4,
  }),
  browline: pairOf({
    lens: 'M-13-9H14C16 17-14 17-13-9Z',
    color: inks.line,
    rim: 1.6,
    trim: [stroked('M-12-8Q1-14 15-8', inks.line, 6)],
  }),
  'cat-eye': pairOf({
    lens: 'M-13-3C-10-13 6-8 19-15C17 15-13 16-13-3Z',
    color: '#8560C9',
    trim: [filled(circle(15, -11, 1.8), inks.white)],
  }),
  honeycomb: pairOf({
    lens: polygon(pointsAround(0, 0, 6, 15)),
    color: '#D98A1B',
    tint: paints.yellow,
  }),
  shades: pairOf({
    lens: 'M-14-10H16C17 18-14 18-14-10Z',
    color: paints.slate,
    tint: paints.slate,
    tintOpacity: 0.72,
    trim: [stroked('M6-5L1 5M11-4L9 0', inks.white, 2, 0.7)],
  }),
  heart: pairOf({
    lens: 'M0 15C-24 0-12-20 0-9C12-20 24 0 0 15Z',
    color: paints.rose,
    tint: paints.pink,
    tintOpacity: 0.4,
  }),
  goggles: pairOf({
    lens: roundedRect(-15, -12, 30, 24, 11),
    color: '#2F9C9C',
    rim: 6,
    tint: paints.sky,
    tintOpacity: 0.35,
    trim: [stroked('M4-7Q9-6 10-1', inks.white, 2)],
  }),
  daisy: pairOf({
    lens: circle(0, 0, 10.5),
    color: paints.orange,
    trim: pointsAround(0, 0, 9, 14.5).map(point =>
      outlined(circle(...point, 4), inks.white, 1.6, paints.orange),
    ),
  }),
  star: pairOf({
    lens: polygon(pointsAround(0, 0, 10, 19, 11)),
    color: '#E0A010',
    tint: paints.butter,
    tintOpacity: 0.4,
  }),
};

import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle, ellipse, polyline, roundedRect } from '../../drawing/paths';
import { eyes, line, puffs, solid, specks } from '../../drawing/pen';
import { leaf } from '../../drawing/plants';
import { filled, pointsAround, star } from '../../drawing/shapes';

export const raysPath = (count, inner, outer) => {
  const tips = pointsAround(0, 0, count, outer);
  return pointsAround(0, 0, count, inner)
    .map((root, index) => polyline([root, tips[index]]))
    .join('');
};

export const skyThings = {
  sun: [
    line(raysPath(10, 18, 23), paints.orange, 3.4),
    solid(circle(0, 0, 13), paints.yellow),
    eyes([-5, -2], [5, -2]),
    line('M-3 4q3 3 6 0', inks.line, 1.8),
  ],
  fullMoon: [
    solid(circle(0, 0, 20), paints.butter),
    specks(paints.yellow, 4, [9, -10], [-11, 9]),
    line('M-11-2q3 3 6 0M5-2q3 3 6 0M-3 6q3 3 6 0', inks.line, 1.8),
  ],
  partingCloud: [
    solid(circle(9, -8, 12), paints.yellow),
    ...puffs(inks.white, 8, [-14, 9], [-6, 1], [-2, 9], [9, 9]),
  ],
  dewdrop: [
    solid('M0-23C8-10 17-2 17 7C17 28-17 28-17 7C-17-2-8-10 0-23Z', paints.sky),
    ...[paints.coral, paints.butter, paints.green].map((color, index) =>
      line(`M${index * 3 - 10} 12a1 1 0 0 1 ${20 - index * 6} 0`, color, 3),
    ),
  ],
  breeze: [
    line(
      'M-22-6H6C18-6 16-22 5-17M-18 3H14C26 3 24 18 14 14M-22 12H-10',
      paints.blue,
      3.4,
    ),
    leaf(-7, 18, -25, 0.55),
  ],
  fuji: [
    solid(circle(14, -14, 7), paints.coral),
    solid('M-24 18Q-12 4-6-13H6Q12 4 24 18Z', paints.blue),
    solid('M-11-1L-6-13H6L11-1L5-4L0 1L-5-4Z', inks.white),
  ],
  kite: [
    line('M-3 9Q-2 22-18 22', inks.line, 1.6),
    solid('M8-24L19-5L-3 10L-10-14Z', paints.yellow),
    solid('M8-24L4-10L19-5ZM-3 10L4-10L-10-14Z', paints.coral),
    specks(paints.blue, 2.8, [-5, 17], [-14, 22]),
  ],
  balloon: [
    line('M0 11q-6 7 1 13', inks.line, 1.6),
    solid('M-3 13L0 7L3 13Z', paints.rose),
    solid(ellipse(0, -8, 14, 16), paints.rose),
    line('M-8-10Q-7-16-3-18', inks.white),
  ],
  airBalloon: [
    line('M-6 9l2 8M6 9l-2 8', inks.line, 1.6),
    solid('M-6 10C-38-34 38-34 6 10Z', paints.coral),
    solid('M-2 10C-14-34 14-34 2 10Z', inks.cream),
    solid(roundedRect(-5, 16, 10, 7, 2), inks.wood),
  ],
  paperPlane: [
    solid('M-7 5L-6 19L3 9Z', paints.sky),
    solid('M-23-2L22-18L11 16L-2 7L22-18L-9 4Z', inks.white),
  ],
  shootingStar: [
    line('M-8 4L-22 13M-3 10L-16 20', paints.violet, 3),
    solid(star(6, -5, 18), paints.yellow),
    filled(star(-16, -13, 6, 4), paints.orange),
  ],
};

import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { ellipse, roundedRect } from '../drawing/paths';
import { line, solid } from '../drawing/pen';
import { filled } from '../drawing/shapes';
import { range } from '../utils/numbers';

/** The room stays light at any hour and in dark mode, so that colours show true. */
export const WALL_COLOR = '#E6F0FB';

const stripes = range(41).map(index => `M${index * 48 - 972}-600h24v580h-24Z`);

/** Indoors, around めぶまる on (0, 0). It runs on past any box. */
export const fittingRoomShapes = [
  filled(stripes.join(''), inks.white, 0.45),
  solid('M-999-34H999V99H-999Z', inks.woodLight),
  solid(ellipse(0, -4, 92, 17), paints.pink),
  line(
    'M-166-60l-8 42M-130-60l8 42M148-196V-34l-20 16M148-34l20 16M126-184l22 18 22-18',
    paints.brown,
    6,
  ),
  solid(roundedRect(-184, -196, 72, 146, 36), inks.wood),
  solid(roundedRect(-177, -189, 58, 132, 29), '#F4FBFF'),
  line('M-162-140l22-22M-160-120l28-28', paints.sky, 3),
  solid(
    'M160-174q7-10 14 0l6 72h-15ZM160-174l-6 58h14l1-56q-4-6-9-2Z',
    paints.yellow,
  ),
];

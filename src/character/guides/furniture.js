import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { ellipse, roundedRect } from '../../drawing/paths';
import { filled, outlined, placed, stroked } from '../../drawing/shapes';

/** Drawn down from its far edge, and wider than any scene. */
export const desk = {
  box: [-360, -3, 720, 52],
  shapes: [
    filled('M-360 0H360V49H-360Z', inks.woodLight),
    stroked('M-104 12h34M-122 21h28M68 19h40M96 10h36', inks.wood, 1.8, 0.5),
    stroked('M-360 0H360'),
  ],
};

const rug = [
  outlined(ellipse(40, 1, 92, 14), paints.aqua, 2.4),
  stroked(ellipse(40, 1, 80, 9), inks.white, 1.6, 0.6),
];

const stool = [
  outlined(roundedRect(-32, -18, 12, 20, 4), inks.wood),
  outlined(roundedRect(6, -18, 12, 20, 4), inks.wood),
  outlined(roundedRect(-44, -25, 72, 12, 6), inks.woodLight),
];

/** What is underfoot in an act that shows the whole body. */
export const floorOf = ({ move }) =>
  move.frame === 'whole' && {
    box: [-56, -28, 216, 46],
    shapes:
      move.needs === 'seated' ? [...rug, ...stool] : [placed({ x: 24 }, rug)],
  };

export const shadow = {
  box: [-56, -9, 112, 18],
  shapes: [filled(ellipse(0, 0, 54, 8), '#1F3A24', 0.14)],
};

import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { ellipse, roundedRect } from '../../drawing/paths';
import { specks } from '../../drawing/pen';
import { filled, outlined, placed, stroked } from '../../drawing/shapes';
import { range } from '../../utils/numbers';

const front = (fill, ...details) => ({
  box: [-360, -3, 720, 52],
  shapes: [
    filled('M-360 0H360V49H-360Z', fill),
    ...details,
    stroked('M-360 0H360'),
  ],
});

const QUILT_DOTS = range(45).map(index => [
  index * 16 - 352,
  9 + (index % 2) * 12,
]);

/**
 * What めぶまる is waist up behind, for each setting of a routine. Each is drawn
 * down from its far edge, and is wider than any scene.
 */
export const desks = {
  desk: front(
    inks.woodLight,
    stroked('M-104 12h34M-122 21h28M68 19h40M96 10h36', inks.wood, 1.8, 0.5),
  ),
  train: front(paints.stone, filled('M-360 9H360V21H-360Z', paints.green)),
  bed: front(paints.pink, specks(inks.white, 2.6, ...QUILT_DOTS)),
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

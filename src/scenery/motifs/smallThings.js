import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle, ellipse, roundedRect } from '../../drawing/paths';
import { line, solid, specks } from '../../drawing/pen';
import { placed } from '../../drawing/shapes';

const footprint = [
  solid(ellipse(0, 3, 7, 10), inks.wood),
  specks(inks.line, 2.4, [-6, -10], [0, -13], [6, -10]),
];

export const smallThings = {
  footprints: [
    placed({ x: -11, y: 8, degrees: -12 }, footprint),
    placed({ x: 11, y: -6, degrees: 12 }, footprint),
  ],
  teacup: [
    line('M-5-12q-4-5 0-10M5-12q-4-5 0-10', paints.brown),
    solid('M-16-4C-16 28 16 28 16-4Z', inks.white),
    solid(ellipse(0, -4, 16, 4), paints.lime),
    specks(paints.blue, 2, [-8, 7], [0, 11], [8, 7]),
  ],
  paperCrane: [
    solid('M-2 16L23-10L12 16Z', paints.pink),
    solid('M2 16L-15-12L-24-4L-17-5L-10 16Z', paints.pink),
    solid('M-8 10L6-22L13 9L1 19Z', paints.coral),
  ],
  raisedPhone: [
    solid(roundedRect(-13, -22, 26, 44, 5), inks.white),
    line('M0 11V-10M-7-3L0-11L7-3', inks.arrow, 4),
  ],
  signpost: [
    solid(roundedRect(-2.5, -23, 5, 46, 1), paints.brown),
    solid('M-14-18H14L22-11L14-4H-14Z', inks.woodLight),
    solid('M14 0H-14L-22 7L-14 14H14Z', paints.lime),
  ],
  compass: [
    solid(circle(0, 0, 22), paints.yellow),
    solid(circle(0, 0, 16), inks.white),
    solid('M8-10L4 3L-4-3Z', paints.red),
    solid('M-8 10L4 3L-4-3Z', paints.sky),
  ],
};

import { inks } from '../../constants/tokens';
import { copies } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, ellipse, roundedRect } from '../../drawing/paths';
import { eyes, line, solid, specks } from '../../drawing/pen';
import { filled, placed } from '../../drawing/shapes';

const post = top => solid(roundedRect(-2, top, 4, 24 - top, 1), inks.wood);

const CARP_SPOTS = [
  [-11, -10],
  [-11, 6],
];

export const gardenThings = {
  wateringCan: [
    line('M-14-5C-28-8-27 12-14 11', inks.line, 3),
    solid('M8 7L19-10L24-6L9 16Z', paints.sky),
    solid(roundedRect(-15, -11, 25, 30, 5), paints.sky),
    line('M-9-4V5', inks.white),
  ],
  bench: [
    line('M-17-12V18M17-12V18', inks.line, 3),
    solid('M-21-14h42v6h-42ZM-21-5h42v6h-42Z', inks.wood),
    solid(roundedRect(-24, 5, 48, 6, 2), inks.woodLight),
  ],
  pinwheel: [
    post(-6),
    ...[paints.coral, paints.yellow, paints.sky, paints.green].map(
      (color, index) =>
        placed({ y: -7, degrees: index * 90 + 20 }, [
          solid('M0 0V-17Q14-10 0 0Z', color),
        ]),
    ),
    solid(circle(0, -7, 2.4), inks.white),
  ],
  postbox: [
    post(0),
    solid('M-15 4V-9C-15-26 15-26 15-9V4Z', paints.red),
    solid(roundedRect(-8, -12, 16, 10, 1.5), inks.white),
    line('M-8-12L0-6L8-12', inks.line, 1.6),
  ],
  fence: [
    solid('M-24-3h48v4h-48ZM-24 9h48v4h-48Z', inks.white),
    solid(
      copies('M0 19L0-9L4-15L8-9L8 19Z', [-19, 0], [-4, 0], [11, 0]),
      inks.white,
    ),
  ],
  pond: [
    solid(
      'M-23 3C-24-10-2-10 8-8C28-8 28 12 6 12C-6 15-22 12-23 3Z',
      paints.sky,
    ),
    line('M-15 1h7M6 6h8', inks.white, 1.6),
    filled(ellipse(13, -2, 5, 2.6), paints.pine),
  ],
  lantern: [
    filled(circle(0, -9, 16), paints.yellow, 0.35),
    post(0),
    solid('M-9-15H9L6 1H-6Z', paints.butter),
    solid('M-12-15L0-23L12-15Z', paints.pine),
    specks(paints.orange, 3, [0, -6]),
  ],
  cottage: [
    placed({ scale: 0.75 }, [
      solid('M12-27h8V-8H12Z', paints.stone),
      solid('M-23-4H23V28H-23Z', inks.cream),
      solid('M-31 0L0-28L31 0Z', paints.coral),
      solid('M-15 28V15a6 6 0 0 1 12 0V28Z', inks.wood),
      solid(roundedRect(5, 7, 11, 11, 2), paints.yellow),
    ]),
  ],
  birdhouse: [
    post(4),
    solid('M-11-10L0-20L11-10V7H-11Z', inks.woodLight),
    line('M-15-8L0-21L15-8', paints.blue, 4.5),
    specks(inks.line, 4, [0, -5]),
  ],
  windChime: [
    line('M0-24V8', inks.line, 1.6),
    solid('M-11 0C-19-22 19-22 11 0Z', paints.aqua),
    specks(paints.red, 2.4, [-4, -7], [5, -9]),
    solid('M-4 7L4 6L9 22L0 24Z', paints.pink),
  ],
  scarecrow: [
    post(6),
    line('M-22 3H22', inks.line, 3),
    solid('M-16-1H16V7H9V16H-9V7H-16Z', paints.blue),
    solid(circle(0, -8, 8), inks.cream),
    solid('M-15-12L0-24L15-12Z', paints.yellow),
    eyes([-3, -7], [3, -7]),
  ],
  carpStreamers: [
    line('M-19 24V-20'),
    solid(circle(-19, -21, 2.6), paints.yellow),
    ...[paints.blue, paints.coral].map((color, n) =>
      solid(copies('M-7-6L31-6L24 0L31 6L-7 6Z', CARP_SPOTS[n]), color),
    ),
    specks(inks.white, 3, ...CARP_SPOTS),
    eyes(...CARP_SPOTS),
    line(
      copies('M8-3Q11 0 8 3M15-3Q18 0 15 3', ...CARP_SPOTS),
      inks.white,
      1.6,
    ),
  ],
  stoneLantern: [
    solid('M-5 4L-6 17L-12 23H12L6 17L5 4Z', paints.stone),
    solid(roundedRect(-10, -9, 20, 15, 2), paints.stone),
    solid('M-19-8Q-6-13 0-22Q6-13 19-8Z', paints.stone),
    solid(circle(0, -1, 3.6), paints.yellow),
  ],
};

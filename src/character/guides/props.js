import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { circle, ellipse, polyline, roundedRect } from '../../drawing/paths';
import { line, puffs, solid, specks } from '../../drawing/pen';
import {
  filled,
  placed,
  pointsAround,
  star,
  stroked,
} from '../../drawing/shapes';

const haloed = (d, color, width) => [
  stroked(d, inks.white, width + 3.5, 0.9),
  stroked(d, color, width),
];

const air = d => haloed(d, inks.air, 3.8);

const ticks = d => haloed(d, inks.arrow, 3.4);

const bothSides = shapes => [...shapes, placed({ flipped: true }, shapes)];

const seed = (x, y, degrees) =>
  placed({ x, y, degrees, scale: 0.75 }, [
    solid('M-9-4Q0-17 9-4Q0 1-9-4Z', inks.white),
    line('M0-2V9', inks.line, 1.6),
    specks(inks.line, 2.2, [0, 10]),
  ]);

// Written in strokes, so that the sign is part of the picture at any text size.
const sign = (x, strokes) => ({
  at: 'pelvis',
  box: [x - 18, -2, 36, 36],
  shapes: [
    placed({ x, y: 16 }, [
      solid(circle(0, 0, 16), inks.white),
      stroked(`M-8.5-5H8.5M-1.5-9.5Q-3 1-9 6.5${strokes}`, inks.line, 2.4),
    ]),
  ],
});

/**
 * Small pictures that help a move to be read, each drawn inside `box` about the
 * joint `at`. One with a `drift` slides that far as it shows.
 */
export const props = {
  right: sign(90, 'M-3 0.5H7V8H-3Z'),
  left: sign(-90, 'M-2 1H7M2.5 1V8M-4.5 8H9'),
  airIn: {
    at: 'head',
    box: [62, -32, 56, 60],
    drift: [-10, 0],
    shapes: air('M110-2H71M79-9L70-2L79 5M106-24Q98-13 86-12M106 20Q98 9 86 8'),
  },
  airOut: {
    at: 'head',
    box: [62, 4, 58, 60],
    drift: [10, 3],
    shapes: air(
      'M72 26L108 34M102 26L110 34.5L99 39M76 19Q90 19 102 12M72 34Q86 41 92 54',
    ),
  },
  swell: {
    at: 'shoulders',
    box: [58, 14, 24, 52],
    drift: [8, 0],
    shapes: air('M64 20Q78 40 66 60'),
  },
  dandelion: {
    at: 'head',
    box: [84, 14, 46, 140],
    isBehind: true,
    shapes: [
      line('M106 40Q112 90 104 150', inks.stem, 3.4),
      ...puffs(inks.white, 5, [106, 36], ...pointsAround(106, 36, 9, 10.5)),
      filled(circle(106, 36, 11), inks.white),
      line(
        pointsAround(106, 36, 9, 10)
          .map(tip => polyline([[106, 36], tip]))
          .join(''),
        paints.sand,
        1.4,
      ),
    ],
  },
  seeds: {
    at: 'head',
    box: [62, -46, 78, 84],
    drift: [8, -4],
    shapes: [
      ...air('M68 25Q76 24 85 29'),
      seed(104, 2, 15),
      seed(126, 6, 40),
      seed(122, -26, 25),
    ],
  },
  moon: {
    at: 'head',
    box: [-86, -80, 176, 62],
    shapes: [
      solid('M68-72A16 16 0 1 0 84-49A14 14 0 0 1 68-72Z', paints.yellow),
      filled(star(-70, -56, 9, 4) + star(-76, -30, 5, 4), paints.yellow),
    ],
  },
  farView: {
    at: 'head',
    box: [62, -72, 78, 78],
    shapes: [
      filled(roundedRect(82, -68, 54, 56, 8), paints.sky),
      filled('M83-16L104-45H112L135-16Q135-12 128-12H90Z', paints.blue),
      filled('M98-37L104-45H112L118-37L112-34L108-38L104-34Z', inks.white),
      specks(paints.butter, 4.5, [125, -57]),
      stroked(roundedRect(82, -68, 54, 56, 8)),
      specks(inks.arrow, 2.3, [66, -7], [73, -12], [80, -17], [87, -22]),
    ],
  },
  blink: {
    at: 'head',
    box: [50, -84, 44, 66],
    shapes: [
      filled(roundedRect(54, -82, 36, 62, 16), inks.white),
      filled(ellipse(72, -69, 4.6, 6), inks.line),
      specks(inks.white, 1.7, [73, -71]),
      line('M72-57V-42M68-54L72-58L76-54M68-45L72-41L76-45', inks.arrow, 2.6),
      line('M65-34Q72-27 79-34', inks.line, 2.8),
    ],
  },
  sideways: {
    at: 'head',
    box: [-84, -44, 168, 44],
    shapes: bothSides(ticks('M60-32Q67-22 68-10M70-37Q76-28 78-18')),
  },
  heightChart: {
    at: 'head',
    box: [76, -78, 36, 230],
    isBehind: true,
    shapes: [
      solid(roundedRect(90, -74, 18, 222, 5), paints.butter),
      line(
        [-60, -42, -24, -6, 12, 30, 48, 66, 84, 102, 120]
          .map((y, index) => `M90 ${y}h${index % 2 ? 6 : 10}`)
          .join(''),
      ),
    ],
  },
  centreLine: {
    at: 'pelvis',
    box: [-14, -84, 28, 118],
    shapes: [
      stroked('M0-80v7m0 9v7m0 9v7m0 9v7m0 9v7m0 9v7', inks.air, 3),
      solid('M0 15L10 30H-10Z', inks.air),
    ],
  },
  lookAcross: {
    at: 'head',
    box: [-92, -82, 62, 38],
    shapes: [
      filled(roundedRect(-90, -80, 58, 34, 16), inks.white),
      filled(ellipse(-61, -63, 4.6, 6), inks.line),
      specks(inks.white, 1.7, [-60, -65]),
      line(
        'M-71-63H-82l4-4m-4 4l4 4M-51-63H-40l-4-4m4 4l-4 4',
        inks.arrow,
        2.6,
      ),
    ],
  },
  shine: {
    at: 'head',
    box: [72, -46, 44, 30],
    shapes: ticks('M82-26l-3-9M94-28l1-11M104-23l7-7'),
  },
  sparkles: {
    at: 'shoulders',
    box: [-124, -46, 248, 62],
    shapes: bothSides(ticks('M86-28l3-11M101-17l9-8M107 2l11-1')),
  },
};

import { inks } from '../../constants/tokens';
import { both } from '../../drawing/copies';
import { paints } from '../../drawing/paints';
import { circle, ellipse, polygon } from '../../drawing/paths';
import { eyes, line, puffs, solid, specks } from '../../drawing/pen';
import { filled, pointsAround } from '../../drawing/shapes';

export const creatures = {
  bird: [
    line('M-2 15v7M5 15v7'),
    solid('M15-9L24-5L15-1Z', paints.orange),
    solid('M-23-5L-8-2C-8-22 17-21 17-3C17 20-17 23-23-5Z', paints.sky),
    solid('M-11 3Q-2 15 6 3', paints.blue),
    eyes([9, -7]),
  ],
  snail: [
    line('M14-3L11-13M19-3L22-12'),
    solid('M-23 18Q-12 10 9 9C7-7 24-7 23 6Q23 18 12 18Z', paints.butter),
    solid(circle(-5, 0, 15), paints.orange),
    line('M-5 1c4 0 4-6-1-6c-8 0-8 12 1 12c7 0 11-6 8-12'),
    eyes([17, 3]),
  ],
  butterfly: [
    solid(both('M1 2C14 0 23 10 16 17C10 22 2 14 1 2Z'), paints.pink),
    solid(both('M1 0C3-22 27-22 23-6C21 2 10 4 1 0Z'), paints.butter),
    specks(paints.orange, 3, [-14, -8], [14, -8]),
    line('M0-7L-5-17M0-7L5-17'),
    solid(ellipse(0, 2, 3, 11), paints.brown),
  ],
  duck: [
    solid('M16-11Q27-11 24-6Q20-4 16-5Z', paints.orange),
    solid(
      'M-22-3Q-12 4-1 0C-9-22 22-24 18-6Q17-2 14 1C24 22-24 25-22-3Z',
      paints.yellow,
    ),
    line('M-10 8Q-2 15 5 7'),
    eyes([11, -10]),
  ],
  cat: [
    solid('M8 19C26 21 27 2 21-2C15-2 22 12 8 12Z', paints.orange),
    solid('M-11 0Q-20 22-4 22H6Q18 20 7 0Z', inks.white),
    solid('M-17-22L-8-16H3L12-22L14-8C15 8-20 8-19-8Z', inks.white),
    filled('M3-15L11-20L13-8Q4-7 3-15Z', paints.orange),
    line(
      'M-12-7q2 2 4 0M3-7q2 2 4 0M-4-3l1.5 1.5l1.5-1.5M-2 14v8',
      inks.line,
      1.8,
    ),
  ],
  frog: [
    solid('M-12 4Q-26 12-20 21H20Q26 12 12 4Z', paints.green),
    filled(ellipse(0, 14, 9, 6), paints.butter),
    ...puffs(paints.green, 6.5, [-10, -13], [10, -13]),
    solid('M-16-10C-30 14 30 14 16-10', paints.green),
    line('M-4-11H4M-7-3Q0 3 7-3'),
    eyes([-10, -13], [10, -13]),
  ],
  rabbit: [
    solid(circle(-17, 16, 4.5), inks.white),
    solid(ellipse(-3, 12, 14, 11), inks.white),
    solid(
      ellipse(2, -14, 4, 10, -12) + ellipse(13, -14, 4, 10, 14),
      inks.white,
    ),
    line('M1-18l1 7M14-18l-2 7', paints.pink),
    solid(ellipse(8, 1, 12, 10), inks.white),
    eyes([4, 0], [14, 0]),
    specks(paints.rose, 1.5, [9, 4]),
  ],
  hedgehog: [
    solid(polygon(pointsAround(-4, 1, 26, 19, 14)), paints.brown),
    solid('M-10 19Q-6 0 9 0Q15 7 23 10Q20 20-10 19Z', paints.sand),
    eyes([11, 9], [23, 10]),
  ],
  owl: [
    solid(
      'M-16-21L-7-16H7L16-21C24 8 18 22 0 22C-18 22-24 8-16-21Z',
      inks.wood,
    ),
    filled(ellipse(0, 11, 10, 9), inks.woodLight),
    solid(circle(-8, -6, 7) + circle(8, -6, 7), inks.white),
    specks(inks.line, 2.6, [-7, -6], [7, -6]),
    solid('M-3 0H3L0 6Z', paints.yellow),
  ],
  ladybird: [
    line('M-4-17l-4-6M4-17l4-6'),
    solid(circle(0, -10, 9), paints.slate),
    solid(ellipse(0, 5, 19, 17), paints.red),
    line('M0-12V22'),
    specks(inks.line, 3.2, [-9, -2], [9, -2], [-11, 9], [11, 9]),
  ],
};

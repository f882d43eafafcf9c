import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle, dots, ellipse, roundedRect } from '../drawing/paths';
import { specks } from '../drawing/pen';
import { filled, outlined, star, stroked } from '../drawing/shapes';

/* What is put out for each festival, standing on (0, 0). */

// They stand far off, so their line is finer than the pen's.
const solid = (d, fill) => outlined(d, fill, 1.7);
const line = (d, color = inks.line, width = 1.5) => stroked(d, color, width);

/** One path with the relative outline `d` begun at each of `starts`. */
const each = (d, ...starts) => starts.map(start => `M${start}${d}`).join('');

const pole = (d, color) => [line(d, inks.line, 5.4), line(d, color, 2.4)];

const kadomatsu = () => [
  solid(
    'M-6-20V-62L6-72V-20ZM-17-20V-48L-6-57V-20ZM6-20V-42L17-51V-20Z',
    '#86CB78',
  ),
  solid(
    ellipse(0, -66, 8, 4.4, -50) +
      ellipse(-11.5, -52, 7.4, 4, -50) +
      ellipse(11.5, -46, 7.4, 4, -50),
    paints.butter,
  ),
  solid(
    'M-18-18l-10-7l7-1l-5-9l9 3l1-8l7 7l9-5l9 5l7-6l1 7l9-3l-5 9l7 1l-10 7Z',
    paints.pine,
  ),
  solid('M-19-20H19L17 0H-17Z', paints.sand),
  line('M-11-19V-1M-4-19V-1M4-19V-1M11-19V-1', inks.wood, 1.2),
  line(
    'M-17-10H17M0-10c-12-10-12 6 0 0c12-10 12 6 0 0l-4 7m4-7l4 7',
    paints.red,
    2,
  ),
  specks(paints.red, 2.6, [-13, -27], [-8, -25], [12, -27]),
  specks(inks.white, 2.6, [1, -29], [7, -25]),
];

const oniAndBeans = () => [
  solid(
    each('l4-15l8 12Z', [-12, -42]) + each('l-4-15l-8 12Z', [22, -42]),
    paints.butter,
  ),
  solid(ellipse(5, -23, 22, 21), paints.coral),
  solid(
    'M-15-33a6 6 0 0 1 6-10a8 8 0 0 1 14-2a8 8 0 0 1 14 2a6 6 0 0 1 6 10q-6 3-10-2q-5 5-10 0q-5 5-10 0q-4 5-10 2Z',
    paints.yellow,
  ),
  specks(inks.line, 2, [-3, -24], [13, -24]),
  filled(each('l2.5-6l2.5 6Z', [-2, -13], [7, -13]), inks.white),
  line('M-4-15Q5-8 14-15'),
  solid(
    dots(3.2, [
      [-28, -12],
      [-17, -12],
      [-22.5, -14],
      [2, 6],
      [14, 4],
    ]),
    paints.butter,
  ),
  solid(roundedRect(-34, -11, 23, 16, 1.5), inks.woodLight),
  line('M-34-6h4v5h-4M-11-6h-4v5h4', inks.line, 1),
];

const hinaDolls = () => [
  solid('M-34-8V-56l17 3l17-3l17 3l17-3V-8Z', paints.butter),
  line('M-17-52V-9M0-54V-9M17-52V-9', '#EBC86A'),
  solid(roundedRect(-38, -9, 76, 10, 2), paints.red),
  solid('M-31-9Q-29-29-16-30Q-3-29-1-9Z', paints.blue),
  solid('M1-9Q3-29 16-30Q29-29 31-9Z', paints.rose),
  line(each('l6 8l6-8', [-22, -27], [10, -27]), inks.white, 2),
  filled(
    circle(-16, -37, 10) +
      roundedRect(-19, -55, 6, 12, 3) +
      'M4-26Q2-47 16-47Q30-47 28-26Z',
    paints.slate,
  ),
  filled(ellipse(-16, -33.5, 8, 7) + ellipse(16, -33.5, 8, 7), inks.cream),
  specks(inks.line, 1.1, [-19, -34], [-13, -34], [13, -34], [19, -34]),
  outlined(
    'M16-11l-7-6q7-6 14 0ZM12-46l-1-6l5 2l5-2l-1 6ZM-17.5-11v-9h3v9Z',
    paints.yellow,
    1,
  ),
];

const CARP = 'q18-8 46 0l-7 6l7 7q-28 6-46-2q-3-5 0-11Z';
const CARP_MOUTHS = [
  [-12, -98],
  [-12, -75],
  [-12, -52],
];

const carpStreamers = () => [
  ...pole('M-16 0V-108', inks.woodLight),
  solid(circle(-16, -111, 4.5), paints.yellow),
  ...[paints.navy, paints.red, paints.sky].map((color, n) =>
    solid(each(CARP, CARP_MOUTHS[n]), color),
  ),
  line(
    each(
      'm16 0q4 3 0 6q4 3 0 6m7-12q4 3 0 6q4 3 0 6m7-11q4 3 0 5q4 3 0 6',
      ...CARP_MOUTHS,
    ),
    inks.white,
    1.3,
  ),
  line(each('m7 5h.1', ...CARP_MOUTHS), inks.white, 7.5),
  line(each('m7 5h.1', ...CARP_MOUTHS), inks.line, 3.5),
];

const STRIP = 'v4h-3.5v16h7v-16h-3.5';

const wishBamboo = () => [
  line(
    'M6-44Q-10-58-28-56M5-58Q20-70 34-66M1-78Q-12-86-24-84M0-84Q10-96 22-94',
    paints.pine,
    1.8,
  ),
  ...pole('M6 0Q9-60-6-104', paints.lime),
  outlined(
    each(
      'q-8-9-18-5q8 8 18 5q0-11-9-15q-1 10 9 15Z',
      [-22, -56],
      [-18, -85],
      [-6, -103],
    ) +
      each(
        'q8-9 18-5q-8 8-18 5q0-11 9-15q1 10-9 15Z',
        [25, -67],
        [16, -94],
        [8, -26],
      ),
    paints.green,
    1.3,
    inks.stem,
  ),
  solid(each(STRIP, [-24, -56], [14, -92]), paints.pink),
  solid(each(STRIP, [29, -66]) + star(-11, -44, 7), paints.yellow),
  solid(each(STRIP, [-14, -83], [17, -63]), paints.sky),
];

const lanternAndMelon = () => [
  ...pole('M26 0V-78H-2', inks.wood),
  solid(roundedRect(-5, -72, 14, 38, 2) + 'M2-72v-5', paints.slate),
  solid(ellipse(2, -53, 15, 15.5), paints.red),
  line('M-9-61q11 3 22 0M-11-54q13 3 26 0M-9-47q11 3 22 0', paints.butter, 1.2),
  solid('M-32-19a21 21 0 0 0 42 0Z', paints.pine),
  outlined('M-27-17.5a16 15 0 0 0 32 0Z', paints.coral, 1.5, inks.cream),
  specks(inks.line, 1.1, [-19, -13], [-11, -8], [-3, -13], [-11, -14]),
];

const dumplingsAndPampas = () => [
  line('M20-20Q19-46 8-60M21-20Q22-50 24-70M22-20Q26-40 33-50', paints.pine),
  outlined(
    'M9-58Q6-76-12-72Q-4-60 9-58ZM24-66Q18-84 36-90Q36-74 24-66ZM32-48Q32-64 47-62Q44-50 32-48Z',
    paints.butter,
    1.3,
    paints.brown,
  ),
  solid('M17-24h8q-1 6 3 12q3 12-7 12t-7-12q4-6 3-12Z', paints.blue),
  solid('M-25 0l2-13h20l2 13ZM-31-18h36l-2 5h-32Z', inks.woodLight),
  specks(inks.line, 2.6, [-13, -6]),
  solid(
    dots(5.2, [
      [-23.5, -23.5],
      [-13, -23.5],
      [-2.5, -23.5],
      [-18.2, -32.5],
      [-7.8, -32.5],
      [-13, -41.5],
    ]),
    inks.white,
  ),
];

const pumpkin = () => [
  solid('M-3-34q0-8 4-11l5 3q-3 3-2 8Z', paints.pine),
  solid('M0-34C-32-44-36 6 0 0C36 6 32-44 0-34Z', paints.orange),
  line('M-6-34Q-22-18-8-1M6-34Q22-18 8-1', '#E58A3C'),
  filled(
    each('l4-7l4 7Z', [-13, -19], [5, -19]) +
      'M-13-14l7 2l2 3l4-3l4 3l2-3l7-2Q0 3-13-14Z',
    inks.line,
  ),
];

const firTree = () => [
  solid('M-9-14H9L7 0H-7Z', paints.red),
  solid(
    'M0-70Q8-56 16-49l-7 1Q15-37 23-32l-9 1Q20-20 28-16Q0-7-28-16Q-20-20-14-31l-9-1Q-15-37-9-48l-7-1Q-8-56 0-70Z',
    paints.pine,
  ),
  line('M-9-46Q2-38 14-39M-15-29Q2-19 20-22', inks.cream, 2),
  specks(paints.coral, 2.8, [2, -52], [-9, -36], [8, -17]),
  specks(paints.yellow, 2.8, [8, -31], [-13, -19]),
  solid(star(0, -72, 9), paints.yellow),
];

const DECORATIONS = {
  newYear: kadomatsu,
  setsubun: oniAndBeans,
  hinamatsuri: hinaDolls,
  childrensDay: carpStreamers,
  tanabata: wishBamboo,
  summerFestival: lanternAndMelon,
  tsukimi: dumplingsAndPampas,
  halloween: pumpkin,
  christmas: firTree,
};

export const festivalShapes = festival =>
  festival ? DECORATIONS[festival]() : [];

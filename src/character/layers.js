import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle, ellipse, NO_PATH, roundedRect } from '../drawing/paths';
import { filled, outlined, stroked } from '../drawing/shapes';
import { bodyColors } from './outfits/colors';
import { glasses } from './outfits/glasses';
import { scarves } from './outfits/scarves';
import { sprouts } from './sprouts';

const LINE_WIDTH = 3.4;
const SIDES = ['right', 'left'];
const HEAD =
  'M0-48C35-48 59-23 59 8C59 37 35 47 0 47C-35 47-59 37-59 8C-59-23-35-48 0-48Z';
const PHONE = [
  outlined(roundedRect(-14, -44, 28, 48, 6), paints.blue),
  filled(circle(-6, -36, 2.8), inks.white),
];

/** A shape whose path data the rig supplies, under the name `part`. */
const rigged = (part, paint, ...style) => ({
  part,
  ...paint(NO_PATH, ...style),
});

const limbParts = (depth, ...bones) =>
  SIDES.flatMap(side => bones.map(bone => `${depth}.${side}.${bone}`));

const headLayer = (stage, color, eyewear) => ({
  part: 'head',
  children: [
    outlined(HEAD, color, LINE_WIDTH),
    stroked('M-43-16Q-35-34-16-38', inks.white, 5, 0.8),
    { part: 'sprout', children: sprouts[stage].shapes },
    rigged('cheeks', filled, inks.blush),
    rigged('eyeWhites', outlined, inks.white, 2),
    rigged('pupils', filled, inks.line),
    rigged('glints', filled, inks.white),
    rigged('lashes', stroked),
    rigged('smile', stroked),
    rigged('mouth', outlined, inks.mouth, 2.4),
    ...(eyewear
      ? [
          rigged('temples', stroked, eyewear.color),
          { part: 'glasses', children: eyewear.shapes },
        ]
      : []),
  ],
});

/** めぶまる's parts from back to front, painted and dressed but not yet posed. */
export const layersOf = (stage, outfit) => {
  const color = bodyColors[outfit.color] ?? inks.cream;
  const scarf = scarves[outfit.scarf];
  const skin = part => rigged(part, outlined, color, LINE_WIDTH);
  return [
    ...limbParts('far', 'thigh', 'shin', 'arm', 'forearm').map(skin),
    ...SIDES.map(side => skin(`${side}.shoulderRim`)),
    skin('farTail'),
    skin('body'),
    rigged('bellyPatch', filled, inks.white, 0.6),
    rigged('blades', stroked),
    skin('nearTail'),
    ...limbParts('near', 'thigh', 'shin').map(skin),
    ...SIDES.map(side => rigged(`${side}.shoulderPatch`, filled, color)),
    ...limbParts('near', 'arm').map(skin),
    ...(scarf
      ? [
          { part: 'scarfWrap', children: scarf.wrap },
          { part: 'scarfKnot', children: scarf.knot },
        ]
      : []),
    ...SIDES.map(side =>
      rigged(`${side}.shoulderGlow`, filled, inks.arrow, 0.55),
    ),
    headLayer(stage, color, glasses[outfit.glasses]),
    { part: 'phone', children: PHONE },
    ...limbParts('near', 'forearm').map(skin),
  ];
};

const guide = (part, color) => [
  rigged(part, stroked, inks.white, 11),
  rigged(part, stroked, color, 6.5),
];

/** Orange arrows show a movement and blue ones the breath. */
export const guideLayers = [
  ...guide('arrows', inks.arrow),
  ...guide('air', paints.blue),
];

export const seatLayer = {
  part: 'seat',
  children: [
    outlined('M-54-20V-6Q-54-1-60 3Q0 14 60 3Q54-1 54-6V-20Z', inks.wood),
    stroked('M-40-7v6M-8-4v7M12-3v5M42-8v7', paints.brown, 2.4),
    outlined(ellipse(0, -20, 54, 10), inks.woodLight),
  ],
};

export const shadowLayer = filled(ellipse(0, 1, 62, 9), '#1F3A24', 0.14);

import { inks } from '../constants/tokens';
import { paints } from '../drawing/paints';
import { circle, ellipse, NO_PATH, roundedRect } from '../drawing/paths';
import { filled, outlined, stroked } from '../drawing/shapes';
import { bodyColors } from './outfits/colors';
import { glasses } from './outfits/glasses';
import { scarves } from './outfits/scarves';
import { ARM_RADIUS, LEG_RADIUS } from './rig/skeleton';

/* めぶまる's parts from back to front, painted and dressed but not yet posed. */

const LINE_WIDTH = 3.2;

const ARM = ARM_RADIUS * 2;
const LEG = LEG_RADIUS * 2;
const FINGER = 7;

/** A shape whose path data the rig supplies, under the name `part`. */
const rigged = (part, paint, ...style) => ({
  part,
  ...paint(NO_PATH, ...style),
});

export const skinOf = outfit => bodyColors[outfit.color] ?? inks.cream;

/**
 * The parts go down fatter in the line's colour and then again in the skin's,
 * which leaves one outline around them all. A seam shows an arm over the body.
 */
export const bareBodyLayers = (skin, line, width, onTrunk = []) => {
  const rim = (part, girth) => rigged(part, stroked, line, girth + 2 * width);
  const flesh = (part, girth) => rigged(part, stroked, skin, girth);
  return [
    rim('farLeg', LEG),
    flesh('farLeg', LEG),
    rim('farArm', ARM),
    flesh('farArm', ARM),
    rim('arms', ARM),
    rim('legs', LEG),
    rim('trunk', 0),
    flesh('legs', LEG),
    rigged('trunk', filled, skin),
    ...onTrunk,
    rim('fingers', FINGER),
    rim('seams', ARM),
    flesh('arms', ARM),
    rim('crossingSeam', ARM),
    flesh('crossingArm', ARM),
    rim('hands', ARM),
    flesh('wrists', ARM),
    flesh('fingers', FINGER),
  ];
};

export const phoneLayer = skin => ({
  part: 'phone',
  children: [
    outlined(roundedRect(-14, -50, 28, 50, 6), paints.blue),
    filled(circle(-6, -42, 2.8), inks.white),
    outlined(ellipse(3, -4, 11, 7.5, -20), skin, 2.8),
  ],
});

export const bodyLayersOf = outfit => {
  const scarf = scarves[outfit.scarf];
  return [
    ...bareBodyLayers(skinOf(outfit), inks.line, LINE_WIDTH, [
      rigged('bellyPatch', filled, inks.white, 0.55),
    ]),
    ...['outerGlow', 'middleGlow', 'innerGlow'].map(ring =>
      rigged(ring, filled, inks.warmth, 0.26),
    ),
    ...(scarf
      ? [
          { part: 'scarfWrap', children: scarf.wrap },
          { part: 'scarfKnot', children: scarf.knot },
        ]
      : []),
    phoneLayer(skinOf(outfit)),
  ];
};

export const skullLayer = (skin, line, width) =>
  rigged('skull', outlined, skin, width, line);

export const headLayersOf = outfit => {
  const eyewear = glasses[outfit.glasses];
  return [
    skullLayer(skinOf(outfit), inks.line, LINE_WIDTH),
    stroked('M-43-16Q-35-34-16-38', inks.white, 5, 0.8),
    rigged('cheeks', filled, inks.blush),
    rigged('pupils', filled, inks.line),
    rigged('glints', filled, inks.white),
    rigged('lashes', stroked, inks.line, 2.8),
    rigged('smile', stroked, inks.line, 2.8),
    rigged('mouth', outlined, inks.mouth, 2.4),
    ...(eyewear
      ? [
          rigged('temples', stroked, eyewear.color),
          { part: 'glasses', children: eyewear.shapes },
        ]
      : []),
  ];
};

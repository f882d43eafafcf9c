import { shadow } from '../character/guides/furniture';
import { RESTING } from '../character/motion/stances';
import { figureShapes } from '../character/stills';
import { placed } from '../drawing/shapes';
import { landShapes } from './land';
import { FAIR_DAY } from './light';
import { HEADROOM, SKY_BOX, skyGradient, skyShapes } from './sky';

export const WIDGET_BOX = SKY_BOX;

// The widget's pictures are made ahead of time, so its hour follows the theme.
const AMBIENCES = { light: FAIR_DAY, dark: { ...FAIR_DAY, hour: 'night' } };

export const widgetGradient = (stage, scheme) =>
  skyGradient(stage, scheme, AMBIENCES[scheme]);

/** The widget's picture, with room at the bottom for the streak. */
export const widgetShapes = (stage, scheme) => [
  placed({ y: -HEADROOM }, skyShapes(stage, scheme, AMBIENCES[scheme])),
  placed({ x: 190, y: 304, scale: 1.08 - stage * 0.04 }, [
    ...landShapes(stage, scheme, AMBIENCES[scheme]),
    ...shadow.shapes,
    ...figureShapes(RESTING[stage], stage),
  ]),
];

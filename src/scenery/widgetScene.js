import { shadow } from '../character/guides/furniture';
import { RESTING } from '../character/motion/stances';
import { figureShapes } from '../character/stills';
import { placed } from '../drawing/shapes';
import { landShapes } from './land';
import { SKY_BOX, skyShapes } from './sky';

export const WIDGET_BOX = SKY_BOX;

/** The widget's picture, with room at the bottom for the streak. */
export const widgetShapes = (stage, scheme) => [
  ...skyShapes(stage, scheme),
  placed({ x: 190, y: 304, scale: 1.08 - stage * 0.04 }, [
    ...landShapes(stage, scheme),
    ...shadow.shapes,
    ...figureShapes(RESTING[stage], stage),
  ]),
];

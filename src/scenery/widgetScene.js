import { shadow } from '../character/guides/furniture';
import { gardenPoseOf } from '../character/motion/pastimes';
import { figureShapes } from '../character/stills';
import { placed } from '../drawing/shapes';
import { landShapes } from './land';
import { FAIR_DAY } from './light';
import { HEADROOM, SKY_BOX, skyGradient, skyShapes } from './sky';

export const WIDGET_BOX = SKY_BOX;

// The widget's pictures are made ahead of time, so its hour follows the theme.
const AMBIENCES = { light: FAIR_DAY, dark: { ...FAIR_DAY, hour: 'night' } };

const onGround = (stage, shapes) =>
  placed({ x: 190, y: 304, scale: 1.08 - stage * 0.04 }, shapes);

export const widgetGradient = ({ stage, scheme }) =>
  skyGradient(stage, scheme, AMBIENCES[scheme]);

export const widgetGarden = ({ stage, scheme, isDone }) => [
  placed({ y: -HEADROOM }, skyShapes(stage, scheme, AMBIENCES[scheme], isDone)),
  onGround(stage, [
    ...landShapes(stage, scheme, AMBIENCES[scheme], isDone),
    ...shadow.shapes,
  ]),
];

export const widgetFigure = ({ stage, isDone }) => [
  onGround(stage, figureShapes(gardenPoseOf(stage, isDone), stage)),
];

/** The widget before or after the day's care, with room at the bottom for the streak. */
export const widgetShapes = scene => [
  ...widgetGarden(scene),
  ...widgetFigure(scene),
];

import { shadow } from '../character/guides/furniture';
import { CHEERING } from '../character/motion/stances';
import { figureShapes } from '../character/stills';
import { inks } from '../constants/tokens';
import { flowers } from '../content/flowers';
import { circle, roundedRect } from '../drawing/paths';
import { filled, placed, star } from '../drawing/shapes';
import { flowerShapes } from './flowers';
import { groundShapes } from './land';
import { FAIR_DAY } from './light';
import { medalShapes } from './medals';

export const BADGE_SCENE_BOX = [0, 0, 360, 360];

const SPARKLES = [
  [30, 46, 9],
  [186, 34, 7],
  [24, 168, 6],
  [196, 84, 5],
  [334, 40, 8],
];

/** The picture on a shared badge, above a blank plate for its words. */
export const badgeSceneShapes = (badge, stage, outfit) => [
  filled(circle(106, 112, 92), inks.white, 0.35),
  filled(SPARKLES.map(sparkle => star(...sparkle, 4)).join(''), inks.white),
  placed({ x: 268, y: 246, scale: 0.8 - stage * 0.022 }, [
    ...groundShapes(FAIR_DAY),
    ...shadow.shapes,
    ...figureShapes(CHEERING, stage, outfit),
  ]),
  ...flowers
    .slice(6, 10)
    .map(({ id }, index) =>
      placed(
        { x: index * 44 + 34, y: 250 + (index % 2) * 8, scale: 0.7 },
        flowerShapes(id),
      ),
    ),
  placed({ x: 106, y: 112, scale: 1.6 }, medalShapes(badge)),
  filled(roundedRect(14, 266, 332, 80, 20), inks.white),
];

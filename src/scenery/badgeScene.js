import { shadow } from '../character/guides/furniture';
import { CHEERING } from '../character/motion/stances';
import { figureShapes } from '../character/stills';
import { inks } from '../constants/tokens';
import { flowers } from '../content/flowers';
import { circle } from '../drawing/paths';
import { filled, placed } from '../drawing/shapes';
import { plate, sparkles } from './cardParts';
import { flowerShapes } from './flowers';
import { groundShapes } from './land';
import { FAIR_DAY } from './light';
import { medalShapes } from './medals';

const SPARKLES = [
  [30, 46, 9],
  [186, 34, 7],
  [24, 168, 6],
  [196, 84, 5],
  [334, 40, 8],
];

/** The picture on a shared badge: the medal, and めぶまる cheering. */
export const badgeSceneShapes = (badge, stage, outfit) => [
  filled(circle(106, 112, 92), inks.white, 0.35),
  sparkles(SPARKLES),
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
  plate,
];

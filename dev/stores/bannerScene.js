import { shadow } from '../../src/character/guides/furniture';
import { WAVING } from '../../src/character/motion/stances';
import { figureShapes } from '../../src/character/stills';
import { flowers } from '../../src/content/flowers';
import { placed } from '../../src/drawing/shapes';
import { ambienceOn } from '../../src/rules/ambience';
import { flowerShapes } from '../../src/scenery/flowers';
import { landShapes } from '../../src/scenery/land';
import { CLEAREST_STAGE } from '../../src/scenery/light';
import { skyGradient, skyShapes } from '../../src/scenery/sky';

const STAGE = 3;
const SPRING_DAY = ambienceOn('2027-04-05', 'day');

export const BANNER_BOX = [0, 0, 1024, 500];

export const bannerGradient = skyGradient(
  CLEAREST_STAGE,
  'light',
  SPRING_DAY,
).slice(1);

export const bannerShapes = [
  placed(
    { x: 440, y: -70, scale: 1.35 },
    skyShapes(CLEAREST_STAGE, 'light', SPRING_DAY),
  ),
  placed({ x: 750, y: 440, scale: 1.3 }, [
    ...landShapes(STAGE, 'light', SPRING_DAY),
    ...shadow.shapes,
    ...figureShapes(WAVING, STAGE, { scarf: 'coral' }),
  ]),
  ...[70, 160, 250, 340, 430, 520, 880, 965].map((x, index) =>
    placed(
      { x, y: 462 + (index % 2) * 16, scale: 1.5 },
      flowerShapes(flowers[index + 6].id),
    ),
  ),
];

import { RESTING } from '../../src/character/motion/stances';
import { figureShapes } from '../../src/character/stills';
import { placed } from '../../src/drawing/shapes';
import { ambienceOn, HOURS } from '../../src/rules/ambience';
import { landShapes } from '../../src/scenery/land';
import { SKY_BOX, skyGradient, skyShapes } from '../../src/scenery/sky';

// A day of each month of 2027, with every festival among them.
const DAYS = [
  '01-01',
  '02-03',
  '03-03',
  '04-05',
  '05-05',
  '06-15',
  '07-07',
  '08-02',
  '09-15',
  '10-31',
  '11-15',
  '12-24',
];

/** Each month at the four hours, taking the stages in turn, with and without care. */
export const scenesIn = scheme =>
  DAYS.map((day, index) => {
    const [stage, isLit] = [Math.floor(index / 2), index % 2 === 1];
    const ambiences = HOURS.map(hour => ambienceOn(`2027-${day}`, hour));
    return {
      caption: `${day}, stage ${stage}, ${isLit ? 'after' : 'before'} care`,
      frames: ambiences.map(ambience => [
        placed({ y: -30 }, skyShapes(stage, scheme, ambience, isLit)),
        placed({ x: 195, y: 335, scale: 0.95 }, [
          ...landShapes(stage, scheme, ambience, isLit),
          ...figureShapes(RESTING[stage], stage),
        ]),
      ]),
      gradients: ambiences.map(ambience =>
        skyGradient(stage, scheme, ambience),
      ),
      box: SKY_BOX,
      size: 220,
    };
  });

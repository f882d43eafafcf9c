import { HOURS } from '../../src/rules/ambience';
import { FAIR_DAY } from '../../src/scenery/light';
import {
  cloudShapes,
  SKY_BOX,
  skyGradient,
  skyShapes,
} from '../../src/scenery/sky';
import { range, sum } from '../../src/utils/numbers';
import { draw } from '../support/pixels';

const WIDTH = 60;
const ROWS_ABOVE_LAND = 34;

const meanOf = ({ data }, measure) => {
  const pixels = range(WIDTH * ROWS_ABOVE_LAND);
  return (
    sum(pixels.map(n => measure(data.subarray(n * 4, n * 4 + 4)))) /
    pixels.length
  );
};

const chroma = ([r, g, b]) => Math.max(r, g, b) - Math.min(r, g, b);

const leastRise = values =>
  Math.min(...values.slice(1).map((value, index) => value - values[index]));

describe.each(['light', 'dark'])('in %s', scheme => {
  test.each(HOURS)('each stage has less cloud than the last at %s', hour => {
    const clearShares = range(6).map(stage =>
      meanOf(
        draw(cloudShapes(stage, scheme, { hour }), SKY_BOX, WIDTH),
        pixel => 1 - pixel[3] / 255,
      ),
    );
    expect(leastRise(clearShares)).toBeGreaterThan(0.015);
  });

  test.each(
    HOURS.flatMap(hour => [
      [hour, false],
      [hour, true],
    ]),
  )('each stage is less grey than the last at %s, lit: %s', (hour, isLit) => {
    const ambience = { ...FAIR_DAY, hour };
    const chromas = range(6).map(stage =>
      meanOf(
        draw(
          skyShapes(stage, scheme, ambience, isLit),
          SKY_BOX,
          WIDTH,
          skyGradient(stage, scheme, ambience),
        ),
        chroma,
      ),
    );
    expect(leastRise(chromas)).toBeGreaterThan(7);
  });
});

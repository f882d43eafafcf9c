import { paints } from '../drawing/paints';
import { curve } from '../drawing/paths';
import { filled, stroked } from '../drawing/shapes';
import { range } from '../utils/numbers';

const RAINBOW_STAGE = 5;

export const grass = {
  light: { far: '#CBE8C1', near: '#A8DA9F', bed: '#6DB978' },
  dark: { far: '#35594F', near: '#3F7352', bed: '#2B5A3E' },
};

export const farHillAt = x => -100 + 9 * Math.cos(x / 52);

const nearHillAt = x => -40 - 12 * Math.cos(x / 110);

// Hills run well past any box, so that wide and tall scenes are filled too.
const hill = heightAt => {
  const ridge = range(41).map(step => step * 50 - 1000);
  return `${curve(ridge.map(x => [x, heightAt(x)]))}V400H-1000Z`;
};

const FAR_HILL = hill(farHillAt);
const NEAR_HILL = hill(nearHillAt);

const TUFTS = [
  [-128, -14],
  [-86, 12],
  [104, -20],
  [128, 10],
  [-168, 30],
  [16, 58],
  [170, 44],
]
  .map(root => `M${root}l-3-6m7 6v-8m4 8l3-6`)
  .join('');

const rainbow = opacity =>
  [paints.pink, paints.butter, paints.lime, paints.violet].map(
    (color, band) => {
      const radius = 176 - band * 11;
      return stroked(
        `M${-radius} -60a${radius} ${radius} 0 0 1 ${radius * 2} 0`,
        color,
        11,
        opacity,
      );
    },
  );

export const landShapes = (stage, scheme) => [
  ...(stage === RAINBOW_STAGE ? rainbow(scheme === 'dark' ? 0.35 : 0.85) : []),
  filled(FAR_HILL, grass[scheme].far),
  filled(NEAR_HILL, grass[scheme].near),
  stroked(TUFTS, grass[scheme].bed, 2.2, 0.6),
];

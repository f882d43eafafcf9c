import { gardenBox } from '../../src/character/framing';
import { flowers } from '../../src/content/flowers';
import { keepsakes } from '../../src/content/keepsakes';
import { flowerOn } from '../../src/rules/finds/almanac';
import { gardenShapes } from '../../src/scenery/garden';
import { addDays } from '../../src/utils/calendar';
import { range } from '../../src/utils/numbers';
import { changedPixels, draw, leastChange } from '../support/pixels';

const gardenOf = (careDays, changes) =>
  draw(
    gardenShapes({
      careDays,
      recent: range(Math.min(10, careDays)).map(
        age => flowerOn(addDays('2027-01-01', careDays - age)).id,
      ),
      kinds: flowers.map(({ id }) => id),
      keepsakes: [],
      ambience: { month: 5 },
      ...changes,
    }),
    gardenBox(5),
    198,
  );

test('the garden looks different after every day of a year', () => {
  expect(leastChange(range(366).map(days => gardenOf(days)))).toBeGreaterThan(
    100,
  );
});

test.each([1000, 3650])('it still shows day %i', day => {
  expect(leastChange([gardenOf(day - 1), gardenOf(day)])).toBeGreaterThan(100);
});

test('older flowers go on gathering in drifts for a thousand days', () => {
  expect(
    leastChange(
      [0, 20, 200, 500, 1000].map(days => gardenOf(days, { recent: [] })),
    ),
  ).toBeGreaterThan(300);
});

test('in the fullest garden no keepsake is hidden', () => {
  const fullest = gardenOf(3650, { keepsakes });
  const isHidden = one =>
    changedPixels(
      fullest,
      gardenOf(3650, { keepsakes: keepsakes.filter(other => other !== one) }),
    ) < 40;
  expect(keepsakes.filter(isHidden).map(({ motif }) => motif)).toEqual([]);
});

test.each(['tree', 'cottage'])('snow settles on the %s in January', motif => {
  const only = keepsakes.filter(keepsake => keepsake.motif === motif);
  const whiteIn = month => {
    const { data } = gardenOf(0, { keepsakes: only, ambience: { month } });
    return range(data.length / 4).filter(
      pixel => data.readUInt32LE(pixel * 4) === 0xffffffff,
    ).length;
  };
  expect(whiteIn(5)).toBe(0);
  expect(whiteIn(1)).toBeGreaterThan(20);
});

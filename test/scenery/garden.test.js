import { liveThrough } from '../../dev/samples';
import { gardenBox } from '../../src/character/framing';
import { keepsakesUpTo } from '../../src/content/keepsakes';
import { gardenShapes } from '../../src/scenery/garden';
import { draw, leastChange } from '../support/pixels';
import { momentOf } from '../support/testPhone';

describe('the garden', () => {
  const gardenOf = (careDays, level) =>
    draw(
      gardenShapes(careDays, keepsakesUpTo(level), 'light'),
      gardenBox(0),
      198,
    );

  test('looks different after every day of a year', () => {
    const gardens = [gardenOf(0, 1)];
    liveThrough(momentOf('2028-01-01T09:00'), {
      days: 365,
      onDay: ({ tallies, progress }) =>
        gardens.push(gardenOf(tallies.careDays, progress.level)),
    });
    expect(leastChange(gardens)).toBeGreaterThan(100);
  });

  test.each([1000, 3650])('still shows day %i', day => {
    expect(
      leastChange([gardenOf(day - 1, 30), gardenOf(day, 30)]),
    ).toBeGreaterThan(100);
  });
});

import { visitors } from '../../src/content/visitors';
import { range } from '../../src/utils/numbers';

const MONTHS = range(12).map(index => index + 1);

describe('the visitors', () => {
  test.each(['id', 'name'])('are 24, each with its own %s', key => {
    expect(visitors).toHaveLength(24);
    expect(new Set(visitors.map(visitor => visitor[key])).size).toBe(24);
  });

  test.each(visitors)(
    '$id stays three to five months running',
    ({ months }) => {
      expect([3, 4, 5]).toContain(months.length);
      expect(months.slice(1)).toEqual(
        months.slice(0, -1).map(month => (month % 12) + 1),
      );
    },
  );

  test.each(MONTHS)('month %i has six to nine, two of them new', month => {
    const present = visitors.filter(({ months }) => months.includes(month));
    expect([6, 7, 8, 9]).toContain(present.length);
    expect(present.filter(({ months }) => months[0] === month)).toHaveLength(2);
  });

  test('have their own words for three meetings, short enough for a bubble', () => {
    const words = visitors.flatMap(({ meetings }) =>
      range(3).flatMap(index => [meetings[index].line, meetings[index].reply]),
    );
    expect(new Set(words).size).toBe(24 * 3 * 2);
    expect(words.filter(text => text.length > 20)).toEqual([]);
  });
});

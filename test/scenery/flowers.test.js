import { flowers } from '../../src/content/flowers';
import {
  BLOOM_BOX,
  FLOWER_BOX,
  bloomShapes,
  flowerColor,
  flowerShapes,
} from '../../src/scenery/flowers';
import { silhouette } from '../../src/drawing/shapes';
import { range } from '../../src/utils/numbers';
import { changedPixels, draw, edgesCrossed } from '../support/pixels';

const ids = flowers.map(flower => flower.id);

const pairs = flowers.flatMap((one, index) =>
  flowers.slice(index + 1).map(other => [one, other]),
);
const neighbours = pairs.filter(([one, other]) => one.month === other.month);

const alikeAmong = (candidates, areAlike) =>
  candidates
    .map(pair => pair.map(flower => flower.id))
    .filter(pair => areAlike(...pair));

/** Whether two ids' pictures differ in less than a `share` of their pixels. */
const differByUnder = (share, shapesOf, box, size) => {
  const pictures = Object.fromEntries(
    ids.map(id => [id, draw(shapesOf(id), box, size)]),
  );
  return (one, other) =>
    changedPixels(pictures[one], pictures[other]) < share * size ** 2;
};

const channelsOf = id =>
  flowerColor(id)
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16));

test('every month has three flowers, in the order of the year', () => {
  expect(flowers.map(flower => flower.month)).toEqual(
    range(12).flatMap(index => Array(3).fill(index + 1)),
  );
});

test.each(['id', 'name', 'line'])('each flower has its own %s', field => {
  expect(new Set(flowers.map(flower => flower[field])).size).toBe(36);
});

describe.each([
  ['plant', flowerShapes, FLOWER_BOX, 45, 7],
  ['bloom', bloomShapes, BLOOM_BOX, 24, 4],
])('every %s', (_, shapesOf, box, size, mostElements) => {
  test('stays inside its box', () => {
    expect(
      ids.filter(id => edgesCrossed(shapesOf(id), box).length > 0),
    ).toEqual([]);
  });

  test(`is at most ${mostElements} paths of plain numbers`, () => {
    expect(ids.filter(id => shapesOf(id).length > mostElements)).toEqual([]);
    expect(
      ids.filter(id =>
        shapesOf(id).some(({ d }) => !/^M[-\d. MLQCZ]+$/.test(d)),
      ),
    ).toEqual([]);
  });

  test(`differs from every other at ${size} points`, () => {
    expect(alikeAmong(pairs, differByUnder(0.4, shapesOf, box, size))).toEqual(
      [],
    );
  });
});

describe("a month's three, which stand side by side,", () => {
  test('differ in outline', () => {
    const outlineOf = id => silhouette(flowerShapes(id), 'black');
    expect(
      alikeAmong(neighbours, differByUnder(0.35, outlineOf, FLOWER_BOX, 45)),
    ).toEqual([]);
  });

  test('differ in colour', () => {
    const areAlike = (one, other) =>
      Math.hypot(
        ...channelsOf(one).map((value, at) => value - channelsOf(other)[at]),
      ) < 60;
    expect(alikeAmong(neighbours, areAlike)).toEqual([]);
  });
});

import { visitors } from '../../src/content/visitors';
import { both, whole } from '../../src/drawing/copies';
import { silhouette } from '../../src/drawing/shapes';
import { VISITOR_BOX, visitorShapes } from '../../src/scenery/visitors';
import { range } from '../../src/utils/numbers';
import {
  changedPixels,
  draw,
  edgesCrossed,
  leastChange,
} from '../support/pixels';

const SIZE = 32;
const A_TENTH = (SIZE * SIZE) / 10;

const pathCount = shapes =>
  shapes.reduce(
    (count, { children }) => count + (children ? pathCount(children) : 1),
    0,
  );

describe.each(visitors)('$id', ({ id }) => {
  const poses = range(3).map(meeting => visitorShapes(id, meeting));

  test('looks different at each meeting', () => {
    const [shy, closer, friend] = poses.map(shapes =>
      draw(shapes, VISITOR_BOX, SIZE),
    );
    expect(leastChange([shy, closer, friend, shy])).toBeGreaterThan(A_TENTH);
  });

  test('stays inside its box', () => {
    expect(poses.map(shapes => edgesCrossed(shapes, VISITOR_BOX))).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('takes few paths to draw', () => {
    expect(Math.max(...poses.map(pathCount))).toBeLessThanOrEqual(16);
  });
});

test('no two visitors share a silhouette', () => {
  const shadows = visitors.map(({ id }) => ({
    id,
    picture: draw(silhouette(visitorShapes(id, 1), '#000'), VISITOR_BOX, SIZE),
  }));
  const alike = shadows.flatMap((one, index) =>
    shadows
      .slice(index + 1)
      .filter(other => changedPixels(one.picture, other.picture) < 2 * A_TENTH)
      .map(other => [one.id, other.id]),
  );
  expect(alike).toEqual([]);
});

test('half a path is mirrored, or closed into one outline', () => {
  expect(both('M1-2L-3.5 4Z')).toBe('M1-2L-3.5 4ZM -1 -2L 3.5 4Z');
  expect(whole('M0-9Q5-9 6 0L0 4')).toBe('M0-9Q5-9 6 0L0 4L-6 0Q-5 -9 0 -9Z');
});

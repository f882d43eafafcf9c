import { PNG } from 'pngjs';
import { liveThrough } from '../../dev/samples';
import { renderShapes } from '../../scripts/art/renderShapes';
import { NO_PATH } from '../../src/drawing/paths';
import { gardenBox, moveBox, portraitBox } from '../../src/character/framing';
import { choreograph, FACING } from '../../src/character/motion/choreography';
import { RESTING } from '../../src/character/motion/moods';
import { moves } from '../../src/content/moves';
import { guidesAt } from '../../src/character/motion/timeline';
import { poseOf } from '../../src/character/rig/pose';
import { gardenShapes } from '../../src/scenery/garden';
import { actShapes, figureShapes } from '../../src/character/stills';
import { items } from '../../src/content/items';
import { keepsakesUpTo } from '../../src/content/keepsakes';
import { momentOf } from '../support/testPhone';

const draw = (shapes, box, width = 100) =>
  PNG.sync.read(renderShapes(shapes, box, width));

const changedPixels = ({ data: one }, { data: other }) => {
  let count = 0;
  for (let at = 0; at < one.length; at += 4) {
    count += one.readUInt32LE(at) === other.readUInt32LE(at) ? 0 : 1;
  }
  return count;
};

const leastChange = pictures =>
  Math.min(
    ...pictures
      .slice(1)
      .map((picture, index) => changedPixels(picture, pictures[index])),
  );

const touchesEdge = ({ data, width, height }) => {
  const isInked = (x, y) => data[(y * width + x) * 4 + 3] > 0;
  const columns = [...Array(width).keys()];
  const rows = [...Array(height).keys()];
  return (
    columns.some(x => isInked(x, 0) || isInked(x, height - 1)) ||
    rows.some(y => isInked(0, y) || isInked(width - 1, y))
  );
};

const actOf = (animationKey, stage) =>
  choreograph(
    {
      stance: moves[animationKey].needs ?? 'standing',
      steps: [{ animationKey, durationSec: 14 }],
    },
    stage,
  )[0];

test.each(Object.keys(moves))(
  '%s has an arrow, and stays in frame at the smallest and tallest stage',
  key => {
    for (const stage of [0, 5]) {
      const act = actOf(key, stage);
      expect(guidesAt([act], act.keySec)).not.toEqual({
        arrows: NO_PATH,
        air: NO_PATH,
      });
      const clipped = [act.keySec, 2, 5, 8, 11].filter(seconds =>
        touchesEdge(
          draw(actShapes(act, stage, {}, seconds), moveBox(stage), 146),
        ),
      );
      expect(clipped).toEqual([]);
    }
  },
);

test('no two moves give the same picture', () => {
  const stills = Object.keys(moves).map(key => [
    key,
    draw(actShapes(actOf(key, 1), 1), moveBox(1)),
  ]);
  const alike = stills.flatMap(([key, picture], index) =>
    stills
      .slice(index + 1)
      .filter(([, other]) => changedPixels(picture, other) < 200)
      .map(([other]) => [key, other]),
  );
  expect(alike).toEqual([]);
});

test('each stage is drawn differently from the last', () => {
  expect(
    leastChange(
      RESTING.map((pose, stage) =>
        draw(figureShapes(pose, stage), portraitBox(5)),
      ),
    ),
  ).toBeGreaterThan(1000);
});

test.each(items)(
  '$id shows from the front, the side and the back',
  ({ id, slot }) => {
    for (const facing of Object.values(FACING)) {
      const pictures = [{}, { [slot]: id }].map(outfit =>
        draw(figureShapes(poseOf({ facing }), 0, outfit), portraitBox(0)),
      );
      expect(leastChange(pictures)).toBeGreaterThan(20);
    }
  },
);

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

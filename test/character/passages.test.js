import { bodyLayersOf } from '../../src/character/layers';
import { cheers } from '../../src/character/motion/cheers';
import { passageOf } from '../../src/character/motion/passage';
import {
  delightOf,
  gardenPoseOf,
  pastimesOf,
} from '../../src/character/motion/pastimes';
import {
  LOOKING_DOWN,
  LOOKING_UP,
  RESTING,
} from '../../src/character/motion/stances';
import { geometryOf } from '../../src/character/rig/geometry';
import { blended } from '../../src/character/rig/pose';
import { posed, steadyPartsOf } from '../../src/drawing/shapes';
import { range } from '../../src/utils/numbers';
import { edgesCrossed } from '../support/pixels';

const inTheGarden = (stage, isDone) =>
  [
    ...pastimesOf(stage, isDone, false),
    ...pastimesOf(stage, isDone, true),
    delightOf(stage, isDone),
  ].map(({ pose }) => [gardenPoseOf(stage, isDone), pose]);

const passagesAt = stage => [
  ...inTheGarden(stage, false),
  ...inTheGarden(stage, true),
  ...Object.values(cheers).map(cheer => [RESTING[stage], cheer]),
  [LOOKING_DOWN, LOOKING_UP],
];

const framesOf = (pose, toward, stage, count) =>
  range(count + 1).map(frame =>
    geometryOf(blended(pose, toward, frame / count), stage),
  );

describe.each(range(RESTING.length))('at stage %i', stage => {
  test('a part that is drawn once moves in no frame, and in no blink', () => {
    for (const [pose, toward] of passagesAt(stage)) {
      expect(passageOf(pose, toward, stage).steadyParts).toEqual(
        steadyPartsOf([
          ...framesOf(pose, toward, stage, 60),
          ...framesOf(pose, { lids: 1 }, stage, 10),
        ]),
      );
    }
  });

  test('the body stays on its canvas between any two poses', () => {
    const crossed = passagesAt(stage).flatMap(([pose, toward]) =>
      framesOf(pose, toward, stage, 7).flatMap(geometry =>
        edgesCrossed(
          posed(bodyLayersOf({ scarf: 'starry' }), geometry),
          passageOf(pose, toward, stage).bodyBox,
        ),
      ),
    );
    expect(crossed).toEqual([]);
  });
});

import {
  actBodyBoxOf,
  bodyBoxOf,
  HEAD_BOX,
  sproutBox,
} from '../../src/character/canvases';
import { portraitBox } from '../../src/character/framing';
import { desks } from '../../src/character/guides/furniture';
import { guidesOf } from '../../src/character/guides/guides';
import { placeOf } from '../../src/character/guides/showing';
import { bodyLayersOf, headLayersOf } from '../../src/character/layers';
import { choreograph } from '../../src/character/motion/choreography';
import { RESTING, VIEWS } from '../../src/character/motion/stances';
import { poseAt } from '../../src/character/motion/timeline';
import { geometryOf } from '../../src/character/rig/geometry';
import { poseOf } from '../../src/character/rig/pose';
import { skeletonOf } from '../../src/character/rig/skeleton';
import { sprouts } from '../../src/character/sprouts';
import { actShapes, figureShapes } from '../../src/character/stills';
import { items } from '../../src/content/items';
import { moves } from '../../src/content/moves';
import { quietStep, steps } from '../../src/content/routines';
import { distance } from '../../src/drawing/paths';
import { filled, posed, silhouette } from '../../src/drawing/shapes';
import {
  changedPixels,
  draw,
  edgesCrossed,
  leastChange,
} from '../support/pixels';

const actOf = (key, stage) => {
  const step = steps.find(({ animationKey }) => animationKey === key);
  const stance = moves[key].needs ?? 'seated';
  return choreograph(
    { stance, steps: [{ ...step, durationSec: 16 }] },
    stage,
  )[0];
};

/** The middle and the end of each phase of the first round. */
const momentsOf = act =>
  act.phases
    .filter(phase => phase.round === 1 && phase.sec > 0)
    .flatMap(({ startSec, sec }) => [
      startSec + sec / 2,
      startSec + sec * 0.95,
    ]);

const lengthsOf = (pose, stage) => {
  // A forearm that points at the viewer is foreshortened on purpose.
  const flat = limb => ({ ...limb, forearmSwivel: 0 });
  const { right, left } = skeletonOf(
    { ...pose, right: flat(pose.right), left: flat(pose.left) },
    stage,
  );
  return [right, left].flatMap(({ shoulder, elbow, hand, hip, knee, ankle }) =>
    [
      [shoulder, elbow],
      [elbow, hand],
      ...(pose.legsTucked
        ? []
        : [
            [hip, knee],
            [knee, ankle],
          ]),
    ].map(bone => distance(...bone)),
  );
};

describe.each(
  Object.keys(moves).flatMap(key => [
    [key, 0],
    [key, 5],
  ]),
)('%s at stage %i', (key, stage) => {
  const act = actOf(key, stage);
  const moments = momentsOf(act);
  const poses = moments.map(seconds => poseAt([act], seconds));
  const geometries = poses.map(pose => geometryOf(pose, stage));
  const aboveDesk = edges =>
    edges.filter(edge => edge !== 'bottom' || act.move.frame === 'whole');

  test('keeps every limb at its length', () => {
    const atRest = lengthsOf(act.last, stage);
    const changes = poses.flatMap(pose =>
      lengthsOf(pose, stage).map((length, bone) =>
        Math.abs(length - atRest[bone]),
      ),
    );
    expect(Math.max(...changes)).toBeLessThan(1);
  });

  test('stays inside its frame, and each part inside its canvas', () => {
    const outOfFrame = moments.flatMap(seconds =>
      edgesCrossed(
        actShapes(act, stage, {}, seconds).filter(
          ({ children }) => children !== desks.desk.shapes,
        ),
        act.shot.box,
      ),
    );
    const offCanvas = geometries.flatMap(geometry =>
      edgesCrossed(
        posed(bodyLayersOf({ scarf: 'starry' }), geometry),
        actBodyBoxOf(act, stage),
      ),
    );
    const guides = guidesOf(act, stage).flatMap(({ shapes, box }) =>
      box === act.shot.box ? [] : edgesCrossed(shapes, box),
    );
    expect({
      outOfFrame: aboveDesk(outOfFrame),
      offCanvas: aboveDesk(offCanvas),
      guides,
    }).toEqual({ outOfFrame: [], offCanvas: [], guides: [] });
  });
});

describe.each(Object.keys(moves))('%s', key => {
  const act = actOf(key, 0);
  const geometryAt = seconds => geometryOf(poseAt([act], seconds), 0);

  test('keeps the face inside the head', () => {
    const face = headLayersOf({}).slice(1);
    const strays = momentsOf(act).map(seconds => {
      const geometry = geometryAt(seconds);
      const head = filled(geometry.skull, '#000');
      const features = silhouette(posed(face, geometry), '#000');
      return changedPixels(
        draw([head], HEAD_BOX),
        draw([...features, head], HEAD_BOX),
      );
    });
    expect(Math.max(...strays)).toBe(0);
  });

  test('keeps a line between the arms wherever they meet', () => {
    const merged = momentsOf(act).map(seconds => {
      const geometry = geometryAt(seconds);
      const leftOf = path => path.slice(path.lastIndexOf('M'));
      const alwaysCrossing = {
        ...geometry,
        crossingSeam: leftOf(geometry.seams),
        crossingArm: leftOf(geometry.arms),
      };
      const [one, other] = [geometry, alwaysCrossing].map(
        each => draw(posed(bodyLayersOf({}), each), act.shot.box, 200).data,
      );
      return one.filter((value, at) => Math.abs(value - other[at]) > 80).length;
    });
    expect(Math.max(...merged)).toBe(0);
  });

  test('has a guide, and none that covers the face', () => {
    const { head, skull } = geometryAt(act.keySec);
    const face = { matrix: head, children: [filled(skull, '#000')] };
    const guides = guidesOf(act, 0)
      .filter(guide => !guide.isBehind)
      .map(({ shapes, timing }) => ({
        matrix: placeOf(timing, 0),
        children: shapes,
      }));
    expect(guides.length > 0).toBe(key !== quietStep.animationKey);
    expect(
      changedPixels(
        draw([face, ...guides], act.shot.box),
        draw([...guides, face], act.shot.box),
      ),
    ).toBe(0);
  });
});

test('no two moves give the same picture', () => {
  const stills = Object.keys(moves).map(key => [
    key,
    draw(actShapes(actOf(key, 1), 1), portraitBox(1)),
  ]);
  const alike = stills.flatMap(([key, picture], index) =>
    stills
      .slice(index + 1)
      .filter(([, other]) => changedPixels(picture, other) < 200)
      .map(([other]) => [key, other]),
  );
  expect(alike).toEqual([]);
});

test('each stage stands taller than the last', () => {
  const heights = RESTING.map(
    (pose, stage) => -skeletonOf(pose, stage).head.at[1],
  );
  const gains = heights
    .slice(1)
    .map((height, index) => height - heights[index]);
  expect(Math.min(...gains)).toBeGreaterThan(3);
});

test.each(items)(
  '$id shows whole from the front, the side and the back, at each end of growth',
  ({ id, slot }) => {
    const outfit = { [slot]: id };
    for (const pose of Object.values(VIEWS).map(poseOf)) {
      for (const stage of [0, 5]) {
        const geometry = geometryOf(pose, stage);
        const pictures = [{}, outfit].map(worn =>
          draw(figureShapes(pose, stage, worn), portraitBox(stage)),
        );
        expect(leastChange(pictures)).toBeGreaterThan(20);
        expect([
          ...edgesCrossed(
            posed(bodyLayersOf(outfit), geometry),
            bodyBoxOf([pose], stage),
          ),
          ...edgesCrossed(posed(headLayersOf(outfit), geometry), HEAD_BOX),
        ]).toEqual([]);
      }
    }
  },
);

test('each sprout fits its canvas', () => {
  expect(
    sprouts.flatMap(({ shapes }, stage) =>
      edgesCrossed(shapes, sproutBox(stage)),
    ),
  ).toEqual([]);
});

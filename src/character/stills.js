import { NO_PATH } from '../drawing/paths';
import { placed, posed } from '../drawing/shapes';
import { closeUpBox } from './framing';
import { desks, floorOf } from './guides/furniture';
import { guidesOf } from './guides/guides';
import { driftLeftAt, opacityAt, placeOf } from './guides/showing';
import { bodyLayersOf, headLayersOf } from './layers';
import { choreograph } from './motion/choreography';
import { UPRIGHT } from './motion/stances';
import { poseAt } from './motion/timeline';
import { geometryOf } from './rig/geometry';
import { sprouts } from './sprouts';

const layersOf = (stage, outfit) => [
  ...bodyLayersOf(outfit),
  {
    part: 'head',
    children: [
      ...headLayersOf(outfit),
      { part: 'sprout', children: sprouts[stage].shapes },
    ],
  },
];

/** A still picture of めぶまる, standing on (0, 0). */
export const figureShapes = (pose, stage, outfit = {}) =>
  posed(layersOf(stage, outfit), geometryOf(pose, stage));

const CLOSE_UPS = { color: [190, 4], scarf: [164, 34], glasses: [148, -12] };

// A close-up ends above the belly, and arms that do not cross can share a path.
const bustOf = geometry => ({
  ...geometry,
  legs: NO_PATH,
  bellyPatch: NO_PATH,
  rightSeam: geometry.rightSeam + geometry.leftSeam,
  rightArm: geometry.arms,
  leftSeam: NO_PATH,
  leftArm: NO_PATH,
});

const BUST = bustOf(geometryOf(UPRIGHT, 1));

/** A close-up of めぶまる wearing only `item`, as { shapes, box }. */
export const itemStill = ({ id, slot }) => ({
  shapes: posed(layersOf(1, { [slot]: id }), BUST),
  box: closeUpBox(1, ...CLOSE_UPS[slot]),
});

/** A still of one act with its guides, by default at its most telling moment. */
export const actShapes = (act, stage, outfit = {}, seconds = act.keySec) => {
  const geometry = geometryOf(poseAt([act], seconds), stage, act.move.felt);
  const guides = guidesOf(act, stage).filter(
    guide => opacityAt(guide.timing, seconds) > 0,
  );
  const shown = ({ timing, shapes }) => ({
    matrix: placeOf(timing, driftLeftAt(timing, seconds)),
    opacity: opacityAt(timing, seconds),
    children: shapes,
  });
  return [
    { matrix: geometry.floor, children: floorOf(act).shapes ?? [] },
    ...guides.filter(guide => guide.isBehind).map(shown),
    ...posed(layersOf(stage, outfit), geometry),
    placed({ y: act.shot.deskY }, desks[act.setting].shapes),
    ...guides.filter(guide => !guide.isBehind).map(shown),
  ];
};

/** The first move of `routine`, as { shapes, box }. It is too small for a ghost. */
export const routineStill = (routine, stage, outfit) => {
  const [act] = choreograph(
    { ...routine, steps: routine.steps.slice(0, 1) },
    stage,
  );
  const move = { ...act.move, hasGhost: false };
  return {
    shapes: actShapes({ ...act, move }, stage, outfit),
    box: act.shot.box,
  };
};

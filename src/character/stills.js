import { placed, posed } from '../drawing/shapes';
import { desks, floorOf } from './guides/furniture';
import { guidesOf } from './guides/guides';
import { driftLeftAt, opacityAt, placeOf } from './guides/showing';
import { bodyLayersOf, headLayersOf } from './layers';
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

/** A still of one act with its guides, by default at its most telling moment. */
export const actShapes = (
  act,
  stage,
  outfit = {},
  seconds = act.keySec,
  overrides,
) => {
  const geometry = {
    ...geometryOf(poseAt([act], seconds), stage, act.move.felt),
    ...overrides,
  };
  const guides = guidesOf(act, stage, seconds);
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

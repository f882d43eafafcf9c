import { moveProps } from './art/moveProps';
import { NO_PATH } from './art/paths';
import { sprouts } from './art/sprouts';
import { guideLayers, layersOf, seatLayer, shadowLayer } from './layers';
import { UPRIGHT } from './motion/moods';
import { guidesAt, poseAt } from './motion/performance';
import { geometryOf } from './rig/geometry';
import { HEAD_RADII, HEAD_SCALE } from './rig/head';
import { skeletonOf } from './rig/skeleton';

const posed = (layers, geometry) =>
  layers
    .map(({ part, ...shape }) => {
      if (!part) {
        return shape;
      }
      return shape.children
        ? { matrix: geometry[part], children: posed(shape.children, geometry) }
        : { ...shape, d: geometry[part] };
    })
    .filter(shape => shape.d !== NO_PATH);

/** How high the middle of the head is when めぶまる stands upright. */
export const headHeightAt = stage => skeletonOf(UPRIGHT, stage).head.origin[1];

export const fullHeightAt = stage =>
  headHeightAt(stage) + (HEAD_RADII[1] + sprouts[stage].height) * HEAD_SCALE;

/** A still picture of めぶまる, standing on (0, 0). */
export const figureShapes = (pose, stage, outfit = {}) =>
  posed(layersOf(stage, outfit), geometryOf(pose, stage));

export const groundLayerOf = acts =>
  acts[0].base.sit ? seatLayer : shadowLayer;

export const propShapesOf = act => moveProps[act.prop]?.(act.headAt) ?? [];

/** A still of one act with its arrows, by default at its most telling moment. */
export const actShapes = (act, stage, outfit = {}, seconds = act.keySec) => [
  ...propShapesOf(act),
  ...posed([groundLayerOf([act]), ...layersOf(stage, outfit), ...guideLayers], {
    ...geometryOf(poseAt([act], seconds), stage),
    ...guidesAt([act], seconds),
  }),
];

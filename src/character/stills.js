import { NO_PATH } from '../drawing/paths';
import { closeUpBox } from './framing';
import { guideLayers, layersOf, seatLayer, shadowLayer } from './layers';
import { UPRIGHT } from './motion/moods';
import { moveProps } from './motion/moveProps';
import { guidesAt, poseAt } from './motion/timeline';
import { geometryOf } from './rig/geometry';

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

/** A still picture of めぶまる, standing on (0, 0). */
export const figureShapes = (pose, stage, outfit = {}) =>
  posed(layersOf(stage, outfit), geometryOf(pose, stage));

const CLOSE_UPS = { color: [206, 4], scarf: [176, 30], glasses: [162, -14] };
const UPRIGHT_GEOMETRY = geometryOf(UPRIGHT, 1);

/** A close-up of めぶまる wearing only `item`, as { shapes, box }. */
export const itemStill = ({ id, slot }) => ({
  shapes: posed(layersOf(1, { [slot]: id }), UPRIGHT_GEOMETRY),
  box: closeUpBox(1, ...CLOSE_UPS[slot]),
});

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

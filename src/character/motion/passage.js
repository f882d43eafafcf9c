import { steadyPartsOf } from '../../drawing/shapes';
import { bodyBoxOf } from '../canvases';
import { geometryOf } from '../rig/geometry';
import { blended } from '../rig/pose';

const ON_THE_WAY = [0, 0.25, 0.5, 0.75, 1];

/** On the way from `pose` to `toward`, if any: the body's canvas, and the parts that never move. */
export const passageOf = (pose, toward, stage) => {
  const poses = toward
    ? ON_THE_WAY.map(share => blended(pose, toward, share))
    : [pose];
  return {
    bodyBox: bodyBoxOf(poses, stage),
    steadyParts: steadyPartsOf(poses.map(each => geometryOf(each, stage))),
  };
};

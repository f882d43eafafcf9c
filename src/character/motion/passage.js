import { steadyPartsOf } from '../../drawing/shapes';
import { bodyBoxOf } from '../canvases';
import { faceGeometry } from '../rig/face';
import { geometryOf } from '../rig/geometry';
import { blended } from '../rig/pose';
import { skeletonOf } from '../rig/skeleton';

const ON_THE_WAY = [0, 0.25, 0.5, 0.75, 1];

/** On the way from `pose` to `toward`, if any: the body's canvas, and the parts that neither move nor blink. */
export const passageOf = (pose, toward, stage) => {
  const poses = toward
    ? ON_THE_WAY.map(share => blended(pose, toward, share))
    : [pose];
  const frames = poses.map(each => geometryOf(each, stage));
  const shutEyes = faceGeometry(skeletonOf(pose, stage), { ...pose, lids: 1 });
  return {
    bodyBox: bodyBoxOf(poses, stage),
    steadyParts: steadyPartsOf([...frames, { ...frames[0], ...shutEyes }]),
  };
};

'worklet';

import { NO_PATH, polygon, polyline } from '../../drawing/paths';
import { clamp, easeInOut, mix, shareOf } from '../../utils/numbers';
import { blended, layered, mirrored } from '../rig/pose';
import { between } from '../rig/space';

const SPROUT_LAG_SEC = 0.35;
const ARROW_GROW_SEC = 0.6;
const ARROW_FADE_SEC = 0.25;

const actAt = (acts, seconds) =>
  acts.find(act => seconds < act.endSec) ?? acts[acts.length - 1];

/** How far through its current cycle an act is, from 0 to 1. */
const phaseOf = (act, seconds) => {
  const cycles = (seconds - act.cyclesFromSec) / act.cycleSec;
  return cycles >= act.cycles ? 1 : Math.max(0, cycles) % 1;
};

/** Eases through [phase, weight] points, from and back to a weight of 0. */
const weightOn = (curve, phase) => {
  const points = [[0, 0], ...curve, [1, 0]];
  const next = Math.max(
    1,
    points.findIndex(point => phase <= point[0]),
  );
  const [from, to] = [points[next - 1], points[next]];
  return mix(from[1], to[1], easeInOut(shareOf(phase, from[0], to[0])));
};

const bodyAt = (acts, seconds) => {
  const act = actAt(acts, seconds);
  const turned = easeInOut(shareOf(seconds, act.startSec, act.readySec));
  const fromEdge = Math.min(seconds - act.readySec, act.endSec - seconds);
  const held = blended(
    { ...act.base, facing: mix(act.facingBefore, act.base.facing, turned) },
    act.pose,
    easeInOut(shareOf(fromEdge, 0, act.easeSec)),
  );
  const phase = phaseOf(act, seconds);
  const pose = act.beats.reduce(
    (sofar, beat) =>
      layered(sofar, held, beat.pose, weightOn(beat.curve, phase)),
    held,
  );
  return act.isMirrored ? mirrored(pose) : pose;
};

const headSwing = pose =>
  pose.tilt + pose.lean + (pose.turn + pose.bow + pose.slouch + pose.hinge) / 2;

/** The pose `seconds` into a routine. The sprout trails behind the head. */
export const poseAt = (acts, seconds) => {
  const pose = bodyAt(acts, seconds);
  const lag =
    headSwing(bodyAt(acts, seconds - SPROUT_LAG_SEC)) - headSwing(pose);
  return { ...pose, sway: clamp(lag * 2, -14, 14) };
};

/** The stretch of `points` between two shares of its length, with a head. */
const arrowPath = (points, tailShare, tipShare) => {
  const last = points.length - 1;
  const pointAt = share => {
    const index = Math.min(last - 1, Math.floor(share * last));
    return between(points[index], points[index + 1], share * last - index);
  };
  const [x, y] = pointAt(tipShare);
  const [backX, backY] = pointAt(tipShare - 0.04);
  const length = Math.hypot(x - backX, y - backY);
  const dx = (x - backX) / length;
  const dy = (y - backY) / length;
  const shaft = points.slice(
    Math.ceil(tailShare * last),
    Math.ceil(tipShare * last),
  );
  return (
    polyline([pointAt(tailShare), ...shaft, [x, y]]) +
    polygon([
      [x + 6 * dx, y + 6 * dy],
      [x - 4 * dx - 6 * dy, y - 4 * dy + 6 * dx],
      [x - 4 * dx + 6 * dy, y - 4 * dy - 6 * dx],
    ])
  );
};

/** Each arrow draws itself as its movement begins, and runs off as it ends. */
export const guidesAt = (acts, seconds) => {
  const act = actAt(acts, seconds);
  const intoCycleSec = phaseOf(act, seconds) * act.cycleSec;
  const paths = { arrows: '', air: '' };
  for (const { part, points, during } of act.arrows) {
    const [fromSec, toSec] = during.map(phase => phase * act.cycleSec);
    const tip = shareOf(intoCycleSec, fromSec, fromSec + ARROW_GROW_SEC);
    const tail = shareOf(intoCycleSec, toSec - ARROW_FADE_SEC, toSec);
    if (tip - tail > 0.05) {
      paths[part] += arrowPath(points, tail, tip);
    }
  }
  return { arrows: paths.arrows || NO_PATH, air: paths.air || NO_PATH };
};

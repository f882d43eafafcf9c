import { moves } from '../../content/moves';
import { pointAround } from '../../drawing/paths';
import { mix, range } from '../../utils/numbers';
import { poseOf } from '../rig/pose';
import { skeletonOf } from '../rig/skeleton';
import { between, onScreen } from '../rig/space';

export const FACING = { front: 0, side: 80, back: 180 };
const TURN_SEC = 0.9;
const SETTLE_SEC = 0.2;
const HOLD_EASE_SEC = 2.3;
const READY_EASE_SEC = 1.5;
const ARROW_POINTS = 16;

const arrowPointAt = ({ arc, path }, share) => {
  if (arc) {
    const [x, y, radius, from, to] = arc;
    return pointAround(x, y, radius, mix(from, to, share));
  }
  const [from, next, last] = path;
  const along = between(from, next, share);
  return last ? between(along, between(next, last, share), share) : along;
};

const arrowsOf = (move, bones, direction) =>
  move.arrows.flatMap(arrow => {
    const [anchorX, anchorY] = onScreen(bones[arrow.at].origin);
    const part = arrow.air ? 'air' : 'arrows';
    const during = arrow.during ?? [0, move.beats ? 1 : 0.8];
    return (arrow.paired ? [1, -1] : [direction]).flatMap(side => {
      const points = range(ARROW_POINTS)
        .map(index => arrowPointAt(arrow, index / (ARROW_POINTS - 1)))
        .map(([x, y]) => [anchorX + x * side, anchorY + y]);
      const there = { part, points, during };
      const back = { part, points: [...points].reverse(), during: arrow.back };
      return arrow.back ? [there, back] : [there];
    });
  });

/** When a move eases into its pose, and when its beats and arrows repeat. */
const timingOf = (move, readySec, endSec) => {
  const beatEaseSec = move.pose ? READY_EASE_SEC : SETTLE_SEC;
  const marginSec = move.beats ? beatEaseSec : 0;
  const spanSec = endSec - readySec - 2 * marginSec;
  const cycles = Math.max(1, Math.floor(spanSec / (move.cycleSec ?? spanSec)));
  const cyclesFromSec = readySec + marginSec;
  const cycleSec = spanSec / cycles;
  return {
    readySec,
    endSec,
    easeSec: move.beats ? beatEaseSec : HOLD_EASE_SEC,
    cyclesFromSec,
    cycles,
    cycleSec,
    keySec: cyclesFromSec + cycleSec * (move.keyAt ?? 0.38),
  };
};

/** Lays a routine's steps out in time, as acts for `timeline.js` to play. */
export const choreograph = ({ steps, stance }, stage) => {
  const acts = [];
  for (const step of steps) {
    const move = moves[step.animationKey];
    const facing = FACING[move.view];
    const before = acts.at(-1) ?? {
      endSec: 0,
      leaves: stance,
      base: { facing },
    };
    const base = poseOf({ facing, sit: before.leaves === 'seated' ? 1 : 0 });
    const bones = skeletonOf(base, stage);
    const startSec = before.endSec;
    const turnSec = facing === before.base.facing ? SETTLE_SEC : TURN_SEC;
    acts.push({
      ...timingOf(move, startSec + turnSec, startSec + step.durationSec),
      startSec,
      base,
      facingBefore: before.base.facing,
      leaves: move.leaves ?? before.leaves,
      pose: move.pose ?? {},
      beats: move.beats ?? [],
      isMirrored: step.side === 'left',
      arrows: arrowsOf(move, bones, step.side === 'left' ? -1 : 1),
      prop: move.prop ?? null,
      headAt: onScreen(bones.head.origin),
    });
  }
  return acts;
};

'worklet';

import { between } from '../../drawing/paths';
import { clamp, easeInOut, mix, shareOf } from '../../utils/numbers';
import { blended, layered } from '../rig/pose';

const SPROUT_LAG_SEC = 0.35;
const REJOIN_SEC = 2.4;

// An expression changes as a phase begins, unless the face is what is taught.
const EXPRESSION = ['lids', 'joy', 'mouthOpen', 'pucker'];
const EXPRESSION_SEC = 0.3;

/** The act or phase under way, or else the nearest one. */
const spanAt = (spans, seconds) =>
  spans.find(span => seconds < span.endSec) ?? spans[spans.length - 1];

export const phaseAt = (acts, seconds) =>
  spanAt(spanAt(acts, seconds).phases, seconds);

const progressOf = ({ startSec, sec }, seconds) =>
  sec > 0 ? shareOf(seconds, startSec, startSec + sec) : 1;

const swingOf = pose =>
  pose.tilt + pose.lean + (pose.turn + pose.bow + pose.slouch + pose.hinge) / 2;

const swingAt = (acts, seconds) => {
  const phase = phaseAt(acts, seconds);
  const share = easeInOut(progressOf(phase, seconds));
  return mix(swingOf(phase.from), swingOf(phase.to), share);
};

const rejoinedSec = ({ departure }) =>
  departure ? departure.atSec + REJOIN_SEC : 0;

/** How much is left of the pose and shot that めぶまる was in when the plan changed. */
const lingeringAt = (act, seconds) =>
  act.departure
    ? easeInOut(shareOf(seconds, rejoinedSec(act), act.departure.atSec))
    : 0;

/** The pose `seconds` into a routine. The sprout trails behind the head. */
export const poseAt = (acts, seconds) => {
  const act = spanAt(acts, seconds);
  const phase = spanAt(act.phases, seconds);
  const { from, to, via, startSec } = phase;
  const progress = progressOf(phase, seconds);
  let pose = blended(from, to, easeInOut(progress));
  if (via) {
    // With the easing's cosine, this sine makes two phases one even circle.
    pose = layered(pose, act.ready, via, Math.sin(Math.PI * progress));
  }
  if (act.move.frame !== 'face') {
    const share = shareOf(seconds, startSec, startSec + EXPRESSION_SEC);
    for (const name of EXPRESSION) {
      pose[name] = mix(from[name], to[name], share);
    }
  }
  const lag = swingAt(acts, seconds - SPROUT_LAG_SEC) - swingOf(pose);
  pose.sway = clamp(lag * 2, -14, 14);
  const lingering = lingeringAt(act, seconds);
  return lingering ? blended(pose, act.departure.pose, lingering) : pose;
};

/** Stands still through a hold, so that nothing is worked out or drawn again. */
export const lastMovedSec = (acts, seconds) => {
  const { startSec, sec } = phaseAt(acts, seconds);
  return clamp(
    seconds,
    0,
    Math.max(startSec + sec + SPROUT_LAG_SEC, rejoinedSec(acts[0])),
  );
};

/** Likewise, but only while the framing eases from one act's to the next. */
export const lastFramedSec = (acts, seconds) =>
  clamp(
    seconds,
    0,
    Math.max(spanAt(acts, seconds).phases[0].endSec, rejoinedSec(acts[0])),
  );

const shotBetween = (from, to, share) => ({
  box: between(from.box, to.box, share),
  deskY: mix(from.deskY, to.deskY, share),
});

export const shotAt = (acts, seconds) => {
  const act = spanAt(acts, seconds);
  const share = easeInOut(progressOf(act.phases[0], seconds));
  const shot = shotBetween(act.shotBefore, act.shot, share);
  const lingering = lingeringAt(act, seconds);
  return lingering ? shotBetween(shot, act.departure.shot, lingering) : shot;
};

/** `acts` taking over from `earlier` ones in mid-move, eased so that nothing jumps. */
export const takingOver = (acts, earlier, atSec) => {
  const departure = {
    atSec,
    pose: poseAt(earlier, atSec),
    shot: shotAt(earlier, atSec),
  };
  return acts.map(act => ({ ...act, departure }));
};

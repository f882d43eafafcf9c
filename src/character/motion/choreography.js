import { player } from '../../constants/wording/care';
import { moves } from '../../content/moves';
import { range, sum } from '../../utils/numbers';
import { shotOf } from '../framing';
import { blended, mirrored, poseOf } from '../rig/pose';
import { VIEWS } from './stances';

const TURN_SEC = 0.9;
const SETTLE_SEC = 0.2;
const READY_SEC = 1.5;
const STRETCH_EASE_SEC = 2.2;

/** A stretch is one round: ease in, hold for whatever time is left, ease out. */
const stretchPhases = ({ backWord = player.back, ...stretch }, spanSec) => [
  { ...stretch, sec: STRETCH_EASE_SEC },
  {
    ...stretch,
    word: player.hold,
    sec: 0,
    pause: spanSec - 2 * STRETCH_EASE_SEC,
  },
  { word: backWord, sec: STRETCH_EASE_SEC, reverses: true },
];

/**
 * As many whole rounds of a move's phases as fit, slowed to fill `spanSec`.
 * `sided` makes a whole pose of a phase's own, and all rounds share them.
 */
const roundsOf = (move, spanSec, sided) => {
  const phases = move.phases ?? stretchPhases(move.stretch, spanSec);
  const roundSec = sum(phases.map(({ sec, pause = 0 }) => sec + pause));
  const isRepeated = move.phases && !move.leaves;
  const rounds = isRepeated ? Math.max(1, Math.floor(spanSec / roundSec)) : 1;
  const pace = spanSec / rounds / roundSec;
  const oneRound = phases.map(
    ({ sec, pause = 0, guides, pose, via, reverses }, index) => ({
      word: phases.findLast((other, at) => at <= index && other.word).word,
      to: sided(pose),
      via: via && sided(via),
      rounds,
      sec: sec * pace,
      pause: pause * pace,
      reverses,
      guides: reverses ? phases[index - 1].guides : guides,
    }),
  );
  return range(rounds).flatMap(done =>
    oneRound.map(phase => ({ ...phase, round: done + 1 })),
  );
};

const actOf = (step, stage, { endSec: startSec, ...before }) => {
  const move = moves[step.animationKey];
  const neutralIn = name =>
    poseOf({
      ...VIEWS[move.view],
      sit: name === 'seated' ? 1 : 0,
      legsTucked: move.frame === 'whole' ? 0 : 1,
    });
  // The move that would have stood めぶまる up may be resting.
  const stance = move.needs ?? before.stance;
  const leaves = move.leaves ?? stance;
  const [neutral, last] = [stance, leaves].map(neutralIn);
  const shot = shotOf(move.frame, neutral, last, stage);
  const shotBefore = before.shot ?? shot;
  const isSameShot =
    !before.move ||
    (before.move.view === move.view && before.move.frame === move.frame);
  const turnSec = isSameShot ? SETTLE_SEC : TURN_SEC;
  const readySec = move.ready ? move.readySec ?? READY_SEC : 0;

  const prepared = blended(neutral, move.ready ?? {});
  const sided = target => {
    const pose = target ? blended(prepared, target) : prepared;
    return step.side === 'left' ? mirrored(pose) : pose;
  };
  const ready = sided();
  const script = [
    { sec: turnSec, to: neutral },
    { sec: readySec, to: ready },
    ...roundsOf(move, step.durationSec - turnSec - 2 * readySec, sided),
    { sec: readySec, to: last },
  ];

  const phases = [];
  for (const { pause = 0, ...phase } of script) {
    const { to: from = before.last ?? neutral, endSec = startSec } =
      phases.at(-1) ?? {};
    phases.push({
      ...phase,
      from,
      startSec: endSec,
      endSec: endSec + phase.sec + pause,
    });
  }
  const [keyPhase, keyShare] = move.keyAt ?? [0, 0.9];
  const key = phases[2 + keyPhase];
  return {
    move,
    side: step.side,
    setting: before.setting,
    phases,
    ready,
    last,
    shot,
    shotBefore,
    stance: leaves,
    startSec,
    keySec: key.startSec + key.sec * keyShare,
    endSec: startSec + step.durationSec,
  };
};

/**
 * Lays a routine's steps out in time, as acts for `timeline.js` to play. An
 * act's phases turn to its view, get ready, do the move and come back to rest.
 */
export const choreograph = ({ steps, stance, setting = 'desk' }, stage) => {
  const acts = [];
  for (const step of steps) {
    acts.push(
      actOf(step, stage, acts.at(-1) ?? { stance, setting, endSec: 0 }),
    );
  }
  return acts;
};

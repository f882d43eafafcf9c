import { choreograph } from '../../src/character/motion/choreography';
import { phaseAt } from '../../src/character/motion/timeline';
import { moves } from '../../src/content/moves';
import { routines } from '../../src/content/routines';
import { lineAfter, secondsToSay } from '../../src/rules/narration';
import { msUntilTick } from '../../src/rules/playback';
import { readingOf } from '../../src/rules/readings';
import { withRests } from '../../src/rules/rests';

const TICK_LAG_MS = 20;

/** The lines of one step, on the Player's ticks, for someone who joins at `fromSec`. */
const heardIn = ({ step, act }, fromSec = act.startSec) => {
  const marksMs = act.phases.map(({ endSec }) => Math.ceil(endSec * 1000));
  const lines = [];
  let last = null;
  let elapsedMs = fromSec * 1000;
  while (elapsedMs < act.endSec * 1000) {
    const line = lineAfter(last, step, act, elapsedMs / 1000);
    if (line !== last) {
      lines.push({ ...line, atSec: elapsedMs / 1000 });
    }
    last = line;
    elapsedMs +=
      msUntilTick({ elapsedMs, readAtMs: 0 }, 0, marksMs) + TICK_LAG_MS;
  }
  return lines;
};

const textsIn = (...args) => heardIn(...args).map(({ text }) => text);

const parts = routines
  .flatMap(routine => [routine, withRests(routine, Object.keys(moves))])
  .flatMap(routine =>
    choreograph(routine, 1).map((act, index) => ({
      name: `${routine.id}: ${routine.steps[index].id}`,
      step: routine.steps[index],
      act,
    })),
  );

const failing = holds =>
  parts.filter(part => !holds(part)).map(({ name }) => name);

const tilt = parts.find(({ step }) => step.id === 'tilt-right');

test('a stretch is heard as its cue, the hold, its advice and the way back', () => {
  expect(textsIn(tilt)).toEqual([
    '頭を 右へ そっとたおす',
    'そのまま',
    '気持ちいいところで 止めましょう',
    'もどして',
  ]);
  expect(secondsToSay(tilt.step.cue)).toBeGreaterThan(2.5);
});

test('every step opens with its cue', () => {
  expect(
    failing(part => {
      const [{ text, atSec }] = heardIn(part);
      return text === part.step.cue && atSec === part.act.startSec;
    }),
  ).toEqual([]);
});

test.each([0, 0.3, 0.6, 0.8, 0.97])(
  'from %s of the way through, no line cuts off another, outlasts its step or disagrees with the pose',
  share => {
    expect(
      failing(({ step, act }) =>
        heardIn({ step, act }, act.startSec + share * step.durationSec).every(
          ({ text, atSec, endSec }, index, lines) =>
            endSec <= (lines[index + 1]?.atSec ?? act.endSec) &&
            ([step.cue, step.advice].includes(text) ||
              [atSec, endSec].every(sec => phaseAt([act], sec).word === text)),
        ),
      ),
    ).toEqual([]);
  },
);

test('every word that begins after the cue is said as it begins', () => {
  expect(
    failing(part => {
      const [cue, ...lines] = heardIn(part);
      return part.act.phases
        .filter(
          ({ word, startSec }, index, phases) =>
            word && word !== phases[index - 1].word && startSec >= cue.endSec,
        )
        .every(({ word, startSec }) =>
          lines.some(
            ({ text, atSec }) =>
              text === word && Math.abs(atSec - startSec) < 0.05,
          ),
        );
    }),
  ).toEqual([]);
});

test('joining in a hold repeats the cue, unless it would cover the way back', () => {
  expect(textsIn(tilt, tilt.act.endSec - 6)).toEqual([
    tilt.step.cue,
    'もどして',
  ]);
  expect(textsIn(tilt, tilt.act.endSec - 3)).toEqual(['もどして']);
});

test.each([
  ['肩甲骨を そっとよせる', 'ケンコウコツを そっとよせる'],
  ['うでが Wのかたちに', 'うでが ダブリューのかたちに'],
  ['背すじを 上へ のばす', 'せすじを うえへ のばす'],
  ['上と下の歯を すこしはなして', 'うえとしたの歯を すこし離して'],
  ['鼻からすって 口からはく', '鼻からすって 口から吐く'],
  ['上半身は 上げて 下げる', '上半身は 上げて 下げる'],
])('%s is handed to the engine as %s', (text, reading) => {
  expect(readingOf(text)).toBe(reading);
});

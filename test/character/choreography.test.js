import { choreograph } from '../../src/character/motion/choreography';
import {
  phaseAt,
  poseAt,
  takingOver,
} from '../../src/character/motion/timeline';
import { routineById, routines } from '../../src/content/routines';
import { withRests } from '../../src/rules/rests';
import { range, sum } from '../../src/utils/numbers';
import { flat } from '../support/poses';

// These watch the poses as a user would, and read no timing from the moves' data.

const RATE = 20;
const NOT_THE_BODY = ['sway', 'joy', 'pucker'];

const gapBetween = (one, other) =>
  sum(
    Object.keys(one)
      .filter(name => !NOT_THE_BODY.includes(name))
      .map(name => Math.abs(one[name] - other[name])),
  );

const mostOf = (pose, name) => pose[`right.${name}`] + pose[`left.${name}`];
const air = pose => pose.breath + pose.belly;
const rightward = pose => pose.turn + pose.lean + pose.glance;
const height = pose =>
  mostOf(pose, 'shrug') * 30 + mostOf(pose, 'arm') - pose.bow;

// What must grow from the start of a word's time on show to its end.
const MEANINGS = {
  すって: air,
  はいて: pose => -air(pose),
  上げて: height,
  下げて: pose => -height(pose),
  右へ: rightward,
  左へ: pose => -rightward(pose),
  たおして: pose => Math.abs(pose.tilt + pose.lean) + pose.bow,
  むけて: pose => Math.abs(pose.turn + pose.twist),
  ひいて: pose => -pose.glide,
  よせて: pose => pose.blades,
  のびて: pose => pose.tall,
  まるめて: pose => pose.slouch,
  おこして: pose => -pose.slouch,
  あけて: pose => -pose.lids,
  パー: pose => mostOf(pose, 'fingers'),
  グー: pose => -mostOf(pose, 'fingers'),
  立って: pose => -pose.sit,
  右手へ: pose => pose.phoneSide,
  左手へ: pose => -pose.phoneSide,
  おろして: pose => -height(pose) - mostOf(pose, 'footLift'),
  もどして: (pose, ready) => -gapBetween(pose, ready),
};

/** Splits `samples` wherever `keyOf` changes. */
const runsOf = (samples, keyOf) =>
  samples.reduce((runs, sample, index) => {
    const isNew = index === 0 || keyOf(sample) !== keyOf(samples[index - 1]);
    isNew ? runs.push([sample]) : runs.at(-1).push(sample);
    return runs;
  }, []);

const everyMoveRested = routine => ({
  ...withRests(
    routine,
    routine.steps.map(step => step.animationKey),
  ),
  id: `${routine.id}, all rested`,
});

describe.each([...routines, everyMoveRested(routineById('daily-minute'))])(
  '$id',
  routine => {
    const acts = choreograph(routine, 0);
    const watched = acts.map((act, index) => ({
      ...act,
      ...routine.steps[index],
      samples: range(routine.steps[index].durationSec * RATE).map(tick => {
        const seconds = act.startSec + (tick + 0.5) / RATE;
        return {
          pose: flat(poseAt(acts, seconds)),
          phase: phaseAt(acts, seconds),
        };
      }),
    }));
    const idsOf = steps => steps.map(step => step.id);

    test('holds each stretch still, away from where it began, for 10 s or more', () => {
      const heldSec = ({ samples, ready }) =>
        Math.max(
          ...runsOf(samples, ({ pose }) => gapBetween(pose, flat(ready)))
            .filter(([{ pose }]) => gapBetween(pose, flat(ready)) > 0.5)
            .map(run => run.length / RATE),
        );
      expect(
        idsOf(watched.filter(step => step.move.stretch && heldSec(step) < 10)),
      ).toEqual([]);
    });

    test('does each repeated move twice or more, as often as its count says', () => {
      const repeated = watched.filter(
        ({ move }) => move.phases && !move.leaves,
      );
      const done = repeated.map(({ samples, ready }) => {
        const moving = samples
          .filter(({ phase }) => phase.word)
          .map(({ pose }) => pose);
        const gaps = moving.map(pose => gapBetween(pose, flat(ready)));
        const reach = Math.max(...gaps);
        const furthest = moving[gaps.indexOf(reach)];
        const isThere = pose => gapBetween(pose, furthest) < reach / 3;
        const visits = runsOf(moving, isThere).filter(([pose]) =>
          isThere(pose),
        );
        // The hands meet twice in a round: to pass the phone over, and to pass it back.
        return (
          visits.length /
          (furthest.phone && furthest['left.forearmSwivel'] ? 2 : 1)
        );
      });
      expect(done).toEqual(repeated.map(({ phases }) => phases[2].rounds));
      expect(done.filter(rounds => rounds < 2)).toEqual([]);
    });

    test('never breathes out for less time than in', () => {
      const isHasty = ({ samples }) => {
        const changes = samples
          .slice(1)
          .map(({ pose }, index) =>
            Math.sign(air(pose) - air(samples[index].pose)),
          );
        return sum(changes) > 0;
      };
      const breaths = watched.filter(({ cue }) => /息|はく/.test(cue));
      expect(idsOf(breaths.filter(isHasty))).toEqual([]);
    });

    test('does what each word under the figure says', () => {
      const untrue = watched.flatMap(({ id, samples, ready }) =>
        runsOf(samples, ({ phase }) => `${phase.word} ${phase.round}`).flatMap(
          run => {
            const { word } = run[0].phase;
            const [from, to] = [run[0].pose, run.at(-1).pose];
            const grows = meaning =>
              meaning(to, flat(ready)) > meaning(from, flat(ready));
            const isTrue =
              word === 'そのまま'
                ? gapBetween(from, to) === 0
                : !MEANINGS[word] || grows(MEANINGS[word]);
            return isTrue ? [] : [`${id} ${word}`];
          },
        ),
      );
      expect(untrue).toEqual([]);
    });
  },
);

test.each([1, 2, 8, 15, 17])(
  'resting a turn %i s in, or bringing it back, keeps the neck under 30° a second',
  atSec => {
    const routine = routineById('daily-turn');
    const plans = [routine, withRests(routine, ['turn'])].map(plan =>
      choreograph(plan, 0),
    );
    for (const [before, after] of [plans, plans.toReversed()]) {
      const acts = takingOver(after, before, atSec);
      const turns = range(8 * RATE).map(
        tick => poseAt(acts, atSec + tick / RATE).turn,
      );
      const steps = turns
        .slice(1)
        .map((turn, index) => Math.abs(turn - turns[index]));
      expect(turns[0]).toBeCloseTo(poseAt(before, atSec).turn);
      expect(turns.at(-1)).toBeCloseTo(
        poseAt(after, atSec + 8 - 1 / RATE).turn,
      );
      expect(Math.max(...steps) * RATE).toBeLessThanOrEqual(30);
    }
  },
);

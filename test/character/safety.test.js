import { choreograph } from '../../src/character/motion/choreography';
import { moves } from '../../src/content/moves';
import { VIEWS } from '../../src/character/motion/stances';
import { poseAt } from '../../src/character/motion/timeline';
import { HEAD_RADII } from '../../src/character/rig/head';
import { poseOf } from '../../src/character/rig/pose';
import {
  ARM_RADIUS,
  NECK_RADIUS,
  skeletonOf,
} from '../../src/character/rig/skeleton';
import { routines } from '../../src/content/routines';
import { STAGE_COUNT } from '../../src/rules/growth';
import { range, sum } from '../../src/utils/numbers';
import { flat } from '../support/poses';

// People copy what they see, so the character's motion is held to these limits.

const RATE = 20;

/** When the direction changes. Across a rest, that is the middle of the rest. */
const reversalTimes = values => {
  const times = [];
  let direction = 0;
  let stoppedAt = 0;
  values.slice(1).forEach((value, index) => {
    const change =
      Math.abs(value - values[index]) > 1e-6
        ? Math.sign(value - values[index])
        : 0;
    if (change * direction < 0) {
      times.push((stoppedAt + index / RATE) / 2);
    }
    if (change) {
      direction = change;
      stoppedAt = index / RATE;
    }
  });
  return times;
};

const gap = (one, other, radii = [1, 1, 1]) =>
  Math.hypot(...one.map((value, axis) => (value - other[axis]) / radii[axis]));

describe.each(routines)('$id', routine => {
  const acts = choreograph(routine, 0);
  const poses = range(routine.durationSec * RATE).map(tick =>
    poseAt(acts, tick / RATE),
  );
  const most = measure => Math.max(...poses.map(measure));
  const neckOf = ({ tilt, turn, bow }) => [tilt, turn, bow];

  test('keeps the neck within its range and under 30° a second', () => {
    expect(most(pose => Math.abs(pose.tilt))).toBeLessThanOrEqual(25);
    expect(most(pose => Math.abs(pose.turn))).toBeLessThanOrEqual(40);
    expect(most(pose => pose.bow)).toBeLessThanOrEqual(30);
    expect(
      most(pose => -pose.bow - pose.slouch - pose.hinge),
    ).toBeLessThanOrEqual(10);
    expect(
      most((pose, tick) => gap(neckOf(pose), neckOf(poses[tick - 1] ?? pose))) *
        RATE,
    ).toBeLessThanOrEqual(30);
  });

  test('never tilts and bows together, as a neck circle would', () => {
    expect(most(pose => Math.abs(pose.tilt * pose.bow))).toBe(0);
  });

  test('leaves 1.5 s between reversals of the neck, shoulders and trunk', () => {
    const samples = poses.map(flat);
    const hasty = Object.keys(samples[0])
      .filter(name =>
        /^(tilt|turn|bow|glide|lean|twist|slouch|hinge)$|shrug|shoulderForward/.test(
          name,
        ),
      )
      .flatMap(name =>
        reversalTimes(samples.map(sample => sample[name]))
          .filter((time, index, times) => time - times[index - 1] < 1.5)
          .map(time => `${name} at ${time} s`),
      );
    expect(hasty).toEqual([]);
  });

  test.each(range(STAGE_COUNT))(
    'keeps the hands off the head and neck at stage %i',
    stage => {
      const headRadii = HEAD_RADII.map(radius => radius + ARM_RADIUS);
      const touches = range(poses.length / 5).filter(index => {
        const { head, collar, right, left } = skeletonOf(
          poses[index * 5],
          stage,
        );
        return [right.hand, left.hand].some(
          hand =>
            gap(hand, head.at, headRadii) < 1 ||
            gap(hand, collar.at) < NECK_RADIUS + ARM_RADIUS,
        );
      });
      expect(touches.map(index => (index * 5) / RATE)).toEqual([]);
    },
  );

  test('starts and ends each step in the neutral pose of its stance', () => {
    const expectNeutral = (seconds, stance, view) => {
      const neutral = flat(
        poseOf({ ...VIEWS[view], sit: stance === 'seated' ? 1 : 0 }),
      );
      const pose = flat({ ...poseAt(acts, seconds), sway: 0, legsTucked: 0 });
      expect(
        Object.keys(neutral).filter(
          name => Math.abs(pose[name] - neutral[name]) > 0.01,
        ),
      ).toEqual([]);
    };
    acts.forEach((act, index) => {
      const before = acts[index - 1] ?? { ...act, stance: routine.stance };
      expect([undefined, before.stance]).toContain(act.move.needs);
      expectNeutral(act.startSec, before.stance, before.move.view);
      expectNeutral(act.endSec - 0.001, act.stance, act.move.view);
    });
  });

  test('keeps any phone in a hand', () => {
    const distanceFromHand = pose => {
      const { right, left } = skeletonOf(pose, STAGE_COUNT - 1);
      return (gap(right.hand, left.hand) * (1 - Math.abs(pose.phoneSide))) / 2;
    };
    expect(most(pose => pose.phone && distanceFromHand(pose))).toBeLessThan(
      ARM_RADIUS,
    );
  });

  test('moves toward the side of the screen that each cue names', () => {
    const sided = routine.steps
      .map((step, index) => ({ ...step, act: acts[index] }))
      .filter(step => step.side !== 'none');
    const shown = sided.map(({ act }) => {
      const { tilt, turn, lean, twist, right, left } = poseAt(acts, act.keySec);
      return Math.sign(
        sum([tilt, turn, lean, twist, right.shrug, -left.shrug]),
      );
    });
    expect(shown).toEqual(sided.map(step => (step.side === 'right' ? 1 : -1)));
  });
});

test.each(Object.entries(moves))(
  '%s names only what the rig has',
  (_, move) => {
    const targets = [
      move.ready,
      ...(move.phases ?? [move.stretch]).flatMap(({ pose, via }) => [
        pose,
        via,
      ]),
    ].filter(Boolean);
    expect(
      targets
        .flatMap(target => Object.entries(flat(poseOf(target))))
        .filter(([, value]) => !Number.isFinite(value)),
    ).toEqual([]);
  },
);

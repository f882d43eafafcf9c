import { moves } from '../../src/content/moves';
import {
  categories,
  routineById,
  routines,
  routinesIn,
  steps,
} from '../../src/content/routines';
import { sum } from '../../src/utils/numbers';

describe.each(routines)('$id', routine => {
  test('has steps of 5 to 20 s that add up', () => {
    const durations = routine.steps.map(step => step.durationSec);
    expect(
      durations.filter(
        seconds => !Number.isInteger(seconds) || seconds < 5 || seconds > 20,
      ),
    ).toEqual([]);
    expect(sum(durations)).toBe(routine.durationSec);
  });

  test('follows each move to the right with the same to the left', () => {
    const sided = (side, shift) =>
      routine.steps.flatMap((step, index) =>
        step.side === side
          ? [[index + shift, step.animationKey, step.durationSec]]
          : [],
      );
    expect(sided('left', 0)).toEqual(sided('right', 1));
  });
});

test('the Home routines take 60 and 120 s', () => {
  expect(routinesIn('reset').map(routine => routine.durationSec)).toEqual([
    60, 120,
  ]);
});

test.each(categories)(
  '$id has four or more routines of 30 to 90 s, for the desk and the train',
  ({ id, coverRoutineId }) => {
    const own = routinesIn(id);
    expect(own.length).toBeGreaterThanOrEqual(4);
    expect(
      own.filter(({ durationSec }) => durationSec < 30 || durationSec > 90),
    ).toEqual([]);
    expect(own.flatMap(routine => routine.places)).toEqual(
      expect.arrayContaining(['desk', 'train']),
    );
    expect(own).toContain(routineById(coverRoutineId));
  },
);

test('each of the 40 moves is in some routine', () => {
  const used = new Set(
    routines.flatMap(routine => routine.steps.map(step => step.animationKey)),
  );
  expect(used).toEqual(new Set(Object.keys(moves)));
  expect(used.size).toBe(40);
});

test.each(steps)('the cue of $id names its side', ({ cue, side, advice }) => {
  const named = /左右|右と左/.test(cue) ? undefined : cue.match(/[右左]/)?.[0];
  expect(named).toBe({ right: '右', left: '左' }[side]);
  expect(advice).toMatch(/\S/);
});

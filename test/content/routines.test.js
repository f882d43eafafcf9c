import { choreograph } from '../../src/character/motion/choreography';
import neck from '../../src/content/data/moves/neck.json';
import shoulders from '../../src/content/data/moves/shoulders.json';
import { moves } from '../../src/content/moves';
import {
  categories,
  dailyRoutineOn,
  quietStep,
  routineById,
  routines,
  routinesIn,
  steps,
} from '../../src/content/routines';
import { addDays } from '../../src/utils/calendar';
import { range, sum } from '../../src/utils/numbers';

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

test('each weekday has its own seated minute of neck, shoulders and breathing', () => {
  const week = range(7).map(day => dailyRoutineOn(addDays('2027-03-08', day)));
  expect(week.map(({ theme }) => theme).join(' ')).toBe(
    '首すじの日 ふりむきの日 肩甲骨の日 うなじの日 肩ほどきの日 のびのびの日 ゆったりの日',
  );
  for (const routine of week) {
    const has = area => routine.steps.some(step => step.animationKey in area);
    expect(routine).toMatchObject({
      title: '今日の1分',
      category: 'reset',
      stance: 'seated',
      durationSec: 60,
    });
    expect([has(neck), has(shoulders)]).toEqual([true, true]);
    expect(routine.steps.at(-1).cue).toMatch(/息|はく/);
  }
});

test('every routine of release 1.0.0 keeps its id and its length', () => {
  const lengthsIn = (area, moments) =>
    moments
      .split(' ')
      .map(moment => routineById(`${area}-${moment}`).durationSec);
  expect([
    [
      routineById('daily-minute').durationSec,
      routineById('thorough').durationSec,
    ],
    lengthsIn('neck', 'desk train meeting bedtime'),
    lengthsIn('shoulders', 'desk train meeting bedtime'),
    lengthsIn('posture', 'desk train meeting morning'),
    lengthsIn('rest', 'desk train meeting bedtime'),
    lengthsIn('habit', 'desk train meeting sofa'),
  ]).toEqual([
    [60, 120],
    ...range(4).map(() => [60, 30, 48, 90]),
    [48, 36, 42, 60],
  ]);
});

test('on a train, and in the minute from Monday to Friday, no arm lifts 20° but to hold the phone', () => {
  const discreet = routines.filter(
    ({ places, weekday }) =>
      places.includes('train') || (weekday >= 1 && weekday <= 5),
  );
  const showy = discreet.flatMap(routine =>
    choreograph(routine, 0)
      .filter(({ phases, last }) =>
        phases.some(({ to }) =>
          (to.phone ? ['left'] : ['left', 'right']).some(
            side =>
              to[side].arm > last[side].arm + 20 ||
              to[side].forearm > last[side].forearm + 20,
          ),
        ),
      )
      .map(() => routine.id),
  );
  expect(discreet.length).toBeGreaterThan(10);
  expect(showy).toEqual([]);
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
  expect(new Set([...used, quietStep.animationKey])).toEqual(
    new Set(Object.keys(moves)),
  );
  expect(used.size).toBe(40);
});

test.each(steps)('the cue of $id names its side', ({ cue, side, advice }) => {
  const named = /左右|右と左/.test(cue) ? undefined : cue.match(/[右左]/)?.[0];
  expect(named).toBe({ right: '右', left: '左' }[side]);
  expect(advice).toMatch(/\S/);
});

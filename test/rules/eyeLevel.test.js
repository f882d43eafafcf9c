import {
  afterSample,
  gazeAt,
  interrupted,
  newHold,
} from '../../src/rules/eyeLevel';
import { range } from '../../src/utils/numbers';

/** Every state on the way through `pitches`, sampled 50 ms apart. */
const statesFor = pitches => {
  let hold = newHold;
  return pitches.map(
    (pitch, index) => (hold = afterSample(hold, pitch, index * 50)),
  );
};
const steady = (pitch, seconds) => Array(seconds * 20).fill(pitch);
const heldMsAfter = pitches => statesFor(pitches).at(-1).heldMs;

test.each([
  [69, 0],
  [70, 1950],
  [100, 1950],
  [101, 0],
])('two seconds at %i° count as %i ms', (pitch, heldMs) => {
  expect(heldMsAfter(steady(pitch, 2))).toBe(heldMs);
});

test('coming up to exactly 70° is inside', () => {
  expect(statesFor([...steady(0, 1), ...steady(70, 2)]).at(-1).hint).toBe(
    'inside',
  );
});

test('a dip pauses the hold without resetting it', () => {
  const dipped = [...steady(80, 5), ...steady(40, 1)];
  expect(heldMsAfter(dipped)).toBe(4950);
  expect(heldMsAfter([...dipped, ...steady(40, 9)])).toBe(4950);
  expect(heldMsAfter([...dipped, ...steady(80, 11)])).toBe(15_000);
});

test('time without fresh samples does not count', () => {
  const hold = afterSample(newHold, 80, 0);
  expect(afterSample(hold, 80, 1001).heldMs).toBe(0);
  expect(afterSample(interrupted(hold), 80, 200).heldMs).toBe(0);
});

test.each([4, 6, 9])(
  'a tremor of %i Hz on the edge does not change the hint',
  hertz => {
    const tremor = range(200).map(
      index => 70 + 6 * Math.sin((2 * Math.PI * hertz * index) / 20),
    );
    const hints = statesFor([...steady(80, 1), ...tremor])
      .slice(20)
      .map(hold => hold.hint);
    expect(new Set(hints)).toEqual(new Set(['inside']));
  },
);

test.each([
  [-20, 0],
  [0, 0],
  [45, 0.5],
  [90, 1],
  [130, 1],
])('%i° is a gaze of %d', (pitch, gaze) => {
  expect(gazeAt(pitch)).toBe(gaze);
});

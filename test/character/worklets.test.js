import vm from 'node:vm';
import { burstAt } from '../../src/scenery/burst';
import { choreograph } from '../../src/character/motion/choreography';
import { alive, CHEERING, RESTING } from '../../src/character/motion/moods';
import { guidesAt, poseAt } from '../../src/character/motion/timeline';
import { geometryOf } from '../../src/character/rig/geometry';
import { routineById } from '../../src/content/routines';
import { gazeAt } from '../../src/rules/eyeLevel';

/*
 * On a phone these run on the UI thread, rebuilt from their source text and a
 * copy of what they capture. Jest and the browser call them directly, which
 * would hide a helper that is no worklet or is captured before it is defined.
 */
const rebuilt = value => {
  if (typeof value !== 'function') {
    return JSON.parse(JSON.stringify(value));
  }
  const __closure = Object.fromEntries(
    Object.entries(value.__closure).map(([name, captured]) => [
      name,
      rebuilt(captured),
    ]),
  );
  return vm.runInNewContext(`(${value.__initData.code})`).bind({ __closure });
};

const acts = choreograph(routineById('thorough'), 2);

test.each([
  ['poseAt', poseAt, [acts, 35]],
  ['guidesAt', guidesAt, [acts, 82]],
  ['alive', alive, [CHEERING, 2.2]],
  ['geometryOf', geometryOf, [RESTING[0], 0]],
  ['burstAt', burstAt, [0.3, { confetti: 9, halo: 100, hasVeil: true }]],
  ['gazeAt', gazeAt, [45]],
])('%s gives the same result when rebuilt as a worklet', (_, worklet, args) => {
  expect(JSON.stringify(rebuilt(worklet)(...args.map(rebuilt)))).toBe(
    JSON.stringify(worklet(...args)),
  );
});

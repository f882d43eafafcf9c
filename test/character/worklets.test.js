import vm from 'node:vm';
import { burstAt } from '../../src/scenery/burst';
import { guidesOf } from '../../src/character/guides/guides';
import {
  driftLeftAt,
  opacityAt,
  placeOf,
} from '../../src/character/guides/showing';
import { choreograph } from '../../src/character/motion/choreography';
import { blinkAt, breathAt, swayAt } from '../../src/character/motion/idle';
import { RESTING } from '../../src/character/motion/stances';
import {
  lastFramedSec,
  lastMovedSec,
  poseAt,
  shotAt,
} from '../../src/character/motion/timeline';
import { geometryOf } from '../../src/character/rig/geometry';
import { routineById } from '../../src/content/routines';
import { fitting, transformOf } from '../../src/drawing/matrices';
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
const { timing } = guidesOf(acts[0], 2).at(-1);

test.each([
  ['poseAt', poseAt, [acts, 35]],
  ['shotAt', shotAt, [acts, acts[1].startSec + 0.1]],
  ['lastMovedSec', lastMovedSec, [acts, 35]],
  ['lastFramedSec', lastFramedSec, [acts, 35]],
  ['opacityAt', opacityAt, [timing, 2]],
  ['driftLeftAt', driftLeftAt, [timing, 2]],
  ['placeOf', placeOf, [timing, 0.5]],
  ['breathAt', breathAt, [2.2]],
  ['swayAt', swayAt, [2.2]],
  ['blinkAt', blinkAt, [2.25]],
  ['transformOf', transformOf, [swayAt(1)]],
  ['fitting', fitting, [acts[0].shot.box, 350, 400]],
  [
    'geometryOf with warmth',
    geometryOf,
    [poseAt(acts, acts[0].keySec), 2, acts[0].move.felt],
  ],
  ['geometryOf', geometryOf, [RESTING[0], 0]],
  ['burstAt', burstAt, [0.3, { confetti: 9, glow: 1, hasVeil: true }]],
  ['gazeAt', gazeAt, [45]],
])('%s gives the same result when rebuilt as a worklet', (_, worklet, args) => {
  expect(JSON.stringify(rebuilt(worklet)(...args.map(rebuilt)))).toBe(
    JSON.stringify(worklet(...args)),
  );
});

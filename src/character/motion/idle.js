'worklet';

import { matrixAt } from '../../drawing/matrices';
import { shareOf } from '../../utils/numbers';

/* The breathing, blinking and sprout's sway that go on under any pose. */

/** All three come round again after this long. */
export const IDLE_LOOP_SEC = 12;

const BLINKS_AT_SEC = [2.2, 6.4, 6.8, 10.3];

const wave = (seconds, cycles) =>
  Math.sin((2 * Math.PI * cycles * seconds) / IDLE_LOOP_SEC);

/** A breath stretches the whole figure a little, which needs no repaint. */
export const breathAt = seconds =>
  matrixAt(
    [0, 0],
    0,
    1 - 0.004 * wave(seconds, 3),
    1 + 0.009 * wave(seconds, 3),
  );

export const swayAt = seconds => matrixAt([0, 0], 4 * wave(seconds, 4), 1, 1);

export const blinkAt = seconds => {
  const at = (seconds + IDLE_LOOP_SEC) % IDLE_LOOP_SEC;
  const fromBlink = Math.min(...BLINKS_AT_SEC.map(sec => Math.abs(at - sec)));
  return shareOf(fromBlink, 0.13, 0.03);
};

import { player } from '../../constants/wording/care';
import { LEAD_IN_MS } from '../../rules/playback';

/** What comes next, and the countdown to it. */
export const outlookAt = (steps, { index, leftMs }, elapsedMs) => {
  if (elapsedMs < 0) {
    return {
      heading: player.leadIn,
      line: player.leadInHint,
      countdown: { leftMs: -elapsedMs, totalMs: LEAD_IN_MS },
    };
  }
  const next = steps[index + 1];
  return {
    heading: next ? player.next : player.last,
    line: next ? next.cue : player.lastHint,
    countdown: { leftMs, totalMs: steps[index].durationSec * 1000 },
  };
};

import { useState } from 'react';
import { voiceWords } from '../../constants/wording/common';
import { useSpoken } from '../../hooks/useVoice';
import { lineAfter } from '../../rules/narration';

/** Talks the user through the `step` under way. The lead-in stays silent. */
export const useNarration = (
  { canSpeak },
  { status, elapsedMs },
  step,
  act,
) => {
  const [last, setLast] = useState(null);
  const isLast = status === 'finished';
  const isHeard =
    canSpeak && (isLast || (status === 'playing' && elapsedMs >= 0));
  const line = isHeard ? lineAfter(last, step, act, elapsedMs / 1000) : null;

  if (line !== last) {
    setLast(line);
  }

  useSpoken(isLast ? voiceWords.farewell : line?.text, { isHeard, isLast });
};

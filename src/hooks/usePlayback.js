import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../context/AppContext';
import { msUntilTick, newPlayback, nextPlayback } from '../rules/playback';
import { useIsLive } from './useIsLive';
import { useStayAwake } from './useStayAwake';

/**
 * A timer that starts when its screen is first seen and pauses when it is not.
 * It also ticks at each of `marksMs`. Returns its state and a function that takes 'pause' or 'resume'.
 */
export const usePlayback = (durationSec, { leadInMs, marksMs }) => {
  const { clock } = useDevice();
  const isLive = useIsLive();
  const [playback, setPlayback] = useState(newPlayback(durationSec, leadInMs));
  const latest = useRef(playback);
  const timer = useRef(null);
  const marks = useRef(marksMs);

  useEffect(() => {
    marks.current = marksMs;
  }, [marksMs]);

  const send = useCallback(
    type => {
      const atMs = clock.monotonicMs();
      const next = nextPlayback(latest.current, { type, atMs });
      latest.current = next;
      setPlayback(next);
      clearTimeout(timer.current);
      if (next.status === 'playing') {
        timer.current = setTimeout(
          send,
          msUntilTick(next, atMs, marks.current),
          'tick',
        );
      }
    },
    [clock],
  );

  useEffect(() => {
    send(isLive ? 'start' : 'pause');
    return () => clearTimeout(timer.current);
  }, [isLive, send]);

  useStayAwake(playback.status === 'playing');
  return [playback, send];
};

import { useCallback, useMemo, useRef, useState } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {
  delightOf,
  gardenPoseOf,
  pastimesOf,
} from '../../character/motion/pastimes';
import { useWhileLive } from '../../hooks/useWhileLive';
import { inTurn } from '../../utils/lists';

const EASE_MS = 600;
const BETWEEN_MS = 6000;
const ROUSE_MS = 150;

/**
 * Gives `Mebumaru` its poses in the garden: one pastime after another while it
 * is in view, and its delight whenever the returned `handleTap` is called.
 */
export const usePastimes = (stage, isDone, isNight) => {
  const isStill = useReducedMotion();
  const share = useSharedValue(0);
  const timer = useRef(null);
  const [turn, setTurn] = useState({ count: 0, isTap: false });

  const pose = useMemo(() => gardenPoseOf(stage, isDone), [stage, isDone]);
  const pastime = useMemo(() => {
    const pastimes = pastimesOf(stage, isDone, isNight);
    return turn.isTap ? delightOf(stage, isDone) : inTurn(pastimes, turn.count);
  }, [stage, isDone, isNight, turn]);

  useWhileLive(
    useCallback(() => {
      if (!isStill) {
        const waitMs = turn.isTap ? 0 : BETWEEN_MS;
        const ease = to => withTiming(to, { duration: EASE_MS });
        share.value = withSequence(
          withDelay(waitMs, ease(1)),
          withDelay(pastime.holdMs, ease(0)),
        );
        timer.current = setTimeout(
          setTurn,
          waitMs + pastime.holdMs + 3 * EASE_MS,
          { count: turn.count + 1, isTap: false },
        );
      }
      return () => {
        clearTimeout(timer.current);
        share.value = 0;
      };
    }, [isStill, pastime, share, turn]),
  );

  // Whatever it was doing eases away first, so that nothing jumps.
  const handleTap = () => {
    clearTimeout(timer.current);
    share.value = withTiming(0, { duration: ROUSE_MS });
    timer.current = setTimeout(setTurn, ROUSE_MS, { ...turn, isTap: true });
  };

  return [{ pose, toward: pastime.pose, share }, handleTap];
};

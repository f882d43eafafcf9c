import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useWhileLive } from './useWhileLive';

/**
 * A shared value of seconds for decoration that repeats every `loopSec`. It runs
 * while it is in view, goes on from where it stopped, and Reduce Motion stills it.
 */
export const useLoop = (loopSec, isCovered = false) => {
  const isStill = useReducedMotion() || isCovered;
  const seconds = useSharedValue(0);

  useWhileLive(
    useCallback(() => {
      if (!isStill) {
        const timing = { duration: loopSec * 1000, easing: Easing.linear };
        seconds.value = withRepeat(
          withTiming(seconds.value + loopSec, timing),
          -1,
        );
      }
      return () => cancelAnimation(seconds);
    }, [isStill, loopSec, seconds]),
  );

  return seconds;
};

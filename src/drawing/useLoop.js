import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * A shared value of seconds for decoration that repeats every `loopSec`. It runs
 * while `isLive`, goes on from where it stopped, and Reduce Motion stills it.
 */
export const useLoop = (loopSec, isLive) => {
  const isRunning = !useReducedMotion() && isLive;
  const seconds = useSharedValue(0);

  useEffect(() => {
    if (isRunning) {
      const timing = { duration: loopSec * 1000, easing: Easing.linear };
      seconds.value = withRepeat(
        withTiming(seconds.value + loopSec, timing),
        -1,
      );
    }
    return () => cancelAnimation(seconds);
  }, [isRunning, loopSec, seconds]);

  return seconds;
};

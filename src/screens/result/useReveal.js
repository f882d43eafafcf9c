import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** A shared value that runs once from 0 to 1. Reduce Motion starts it at 1. */
export const useReveal = (delayMs, duration, easing = Easing.linear) => {
  const share = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    share.value = withDelay(delayMs, withTiming(1, { duration, easing }));
  }, [delayMs, duration, easing, share]);
  return share;
};

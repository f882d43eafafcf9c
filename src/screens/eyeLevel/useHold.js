import { useEffect, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { shallow } from 'zustand/vanilla/shallow';
import { useDevice } from '../../context/AppContext';
import { useIsLive } from '../../hooks/useIsLive';
import { useStayAwake } from '../../hooks/useStayAwake';
import {
  afterSample,
  interrupted,
  newHold,
  secondsLeftOf,
} from '../../rules/eyeLevel';

const SILENCE_MS = 3000;

// A phone that was put down must not keep its screen and sensor on all day.
const IDLE_MS = 120_000;

const GLIDE = {
  duration: 100,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const readingOf = (hold, hasSensor) => ({
  hasSensor,
  hint: hold.hint,
  secondsLeft: secondsLeftOf(hold),
});

/**
 * Follows the sensor until the screen is out of view or the count has long stood
 * still, and then waits for `resume`. Samples move the shared value `pitch`;
 * React hears only when the hint or the whole seconds change.
 */
export const useHold = () => {
  const device = useDevice();
  const pitch = useSharedValue(0);
  const hold = useRef(newHold);
  const [reading, setReading] = useState(readingOf(newHold, true));
  const [isPaused, setIsPaused] = useState(false);
  const isLive = useIsLive();
  const isRunning = !isPaused && reading.secondsLeft > 0;
  const isListening = isRunning && isLive;

  if (isRunning && !isLive) {
    setIsPaused(true);
  }

  useEffect(() => {
    if (isListening) {
      const idle = setTimeout(setIsPaused, IDLE_MS, true);
      return () => clearTimeout(idle);
    }
  }, [isListening, reading.secondsLeft]);

  useEffect(() => {
    if (!isListening) {
      return;
    }
    let published;
    const publish = hasSensor => {
      const next = readingOf(hold.current, hasSensor);
      if (!shallow(next, published)) {
        published = next;
        setReading(next);
      }
    };
    const handleLoss = () => publish(false);
    let silence = setTimeout(handleLoss, SILENCE_MS);

    const handleSample = degrees => {
      clearTimeout(silence);
      silence = setTimeout(handleLoss, SILENCE_MS);
      hold.current = afterSample(
        hold.current,
        degrees,
        device.clock.monotonicMs(),
      );
      pitch.value = withTiming(hold.current.pitch, GLIDE);
      publish(true);
    };
    const unsubscribe = device.pitch.subscribe(handleSample, handleLoss);

    return () => {
      unsubscribe();
      clearTimeout(silence);
      hold.current = interrupted(hold.current);
    };
  }, [device, isListening, pitch]);

  useStayAwake(isListening && reading.hasSensor);
  return { ...reading, pitch, isPaused, resume: () => setIsPaused(false) };
};

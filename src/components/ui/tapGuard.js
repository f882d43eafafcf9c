import { useLayoutEffect, useRef } from 'react';
import { useIsPreloaded } from '../../context/preloading';

export const SETTLE_MS = 350;

let isSettled = true;
let frame = null;
let timer = null;

export const takesTaps = () => isSettled;

/**
 * Turns away every tap until the view has been on show for a moment, so that
 * the second half of a double tap cannot act on what nobody has seen yet.
 *
 * The wait starts at the next frame and ends by a timer, not by reading a
 * clock: a tap that queued up behind a slow render is still turned away.
 */
export const holdTaps = () => {
  isSettled = false;
  cancelAnimationFrame(frame);
  clearTimeout(timer);
  frame = requestAnimationFrame(() => {
    timer = setTimeout(() => (isSettled = true), SETTLE_MS);
  });
};

/** Holds taps when the component comes, when it goes, and when `face` changes. */
export const useTapHold = face => {
  const isPreloaded = useIsPreloaded();
  useLayoutEffect(() => {
    if (!isPreloaded) {
      holdTaps();
      return holdTaps;
    }
  }, [face, isPreloaded]);
};

/** A Pressable's handlers. A tap counts unless it begins or ends in a hold. */
export const useTap = (onTap, isUrgent = false) => {
  const beganEarly = useRef(false);
  return {
    onPressIn: () => {
      beganEarly.current = !isSettled;
    },
    onPress: () => {
      const isMeant = isSettled && !beganEarly.current;
      beganEarly.current = false;
      if (isMeant || isUrgent) {
        onTap();
      }
    },
  };
};

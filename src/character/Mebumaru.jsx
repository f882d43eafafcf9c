import { memo, useEffect, useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import LiveShapes from '../drawing/LiveShapes';
import { layersOf, shadowLayer } from './layers';
import { alive, IDLE_LOOP_SEC } from './motion/moods';
import { geometryOf } from './rig/geometry';
import { blended } from './rig/pose';

const IDLE_TIMING = { duration: IDLE_LOOP_SEC * 1000, easing: Easing.linear };

/**
 * めぶまる in `pose`, breathing and blinking while `isLive`. The shared value
 * `share` moves it from there toward the pose `toward`.
 */
const Mebumaru = ({ stage, outfit, pose, toward, share, isLive }) => {
  const isStill = useReducedMotion() || !isLive;
  const layers = useMemo(
    () => [shadowLayer, ...layersOf(stage, outfit)],
    [stage, outfit],
  );
  const seconds = useSharedValue(0);

  useEffect(() => {
    if (!isStill) {
      seconds.value = 0;
      seconds.value = withRepeat(withTiming(IDLE_LOOP_SEC, IDLE_TIMING), -1);
    }
    return () => cancelAnimation(seconds);
  }, [isStill, seconds]);

  const geometry = useDerivedValue(() => {
    const shown = toward ? blended(pose, toward, share.value) : pose;
    return geometryOf(alive(shown, seconds.value), stage);
  });

  return <LiveShapes layers={layers} geometry={geometry} />;
};

export default memo(Mebumaru);

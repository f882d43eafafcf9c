import { memo, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Cel from '../drawing/Cel';
import { posed } from '../drawing/shapes';
import Figure from './Figure';
import { bodyBoxOf } from './canvases';
import { shadow } from './guides/furniture';
import { bodyLayersOf } from './layers';
import { IDLE_LOOP_SEC } from './motion/idle';
import { geometryOf } from './rig/geometry';
import { blended } from './rig/pose';

const IDLE_TIMING = { duration: IDLE_LOOP_SEC * 1000, easing: Easing.linear };
const ON_THE_WAY = [0, 0.25, 0.5, 0.75, 1];

/**
 * めぶまる in `pose`, breathing and blinking while `isLive`. The shared value
 * `share` moves it from there toward the pose `toward`. It needs a `Viewport`.
 */
const Mebumaru = ({ stage, outfit, pose, toward = pose, share, isLive }) => {
  const isStill = useReducedMotion() || !isLive;
  const seconds = useSharedValue(0);
  const shown = useDerivedValue(() =>
    blended(pose, toward, share ? share.value : 0),
  );
  const poses = share
    ? ON_THE_WAY.map(part => blended(pose, toward, part))
    : [pose];

  useEffect(() => {
    if (!isStill) {
      seconds.value = 0;
      seconds.value = withRepeat(withTiming(IDLE_LOOP_SEC, IDLE_TIMING), -1);
    }
    return () => cancelAnimation(seconds);
  }, [isStill, seconds]);

  return (
    <>
      <Cel {...shadow} />
      <Figure
        stage={stage}
        outfit={outfit}
        pose={shown}
        seconds={seconds}
        stillBody={
          share ? null : posed(bodyLayersOf(outfit), geometryOf(pose, stage))
        }
        bodyBox={bodyBoxOf(poses, stage)}
      />
    </>
  );
};

export default memo(Mebumaru);

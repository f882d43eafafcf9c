import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Cel from '../drawing/Cel';
import { posed } from '../drawing/shapes';
import { useLoop } from '../drawing/useLoop';
import Figure from './Figure';
import { bodyBoxOf } from './canvases';
import { shadow } from './guides/furniture';
import { bodyLayersOf } from './layers';
import { IDLE_LOOP_SEC } from './motion/idle';
import { geometryOf } from './rig/geometry';
import { blended } from './rig/pose';

const ON_THE_WAY = [0, 0.25, 0.5, 0.75, 1];

/**
 * めぶまる in `pose`, breathing and blinking while `isLive`. The shared value
 * `share` moves it from there toward the pose `toward`. It needs a `Viewport`.
 */
const Mebumaru = ({ stage, outfit, pose, toward = pose, share, isLive }) => {
  const seconds = useLoop(IDLE_LOOP_SEC, isLive);
  const shown = useDerivedValue(() =>
    blended(pose, toward, share ? share.value : 0),
  );
  const body = useMemo(
    () =>
      share
        ? {
            bodyBox: bodyBoxOf(
              ON_THE_WAY.map(part => blended(pose, toward, part)),
              stage,
            ),
          }
        : {
            bodyBox: bodyBoxOf([pose], stage),
            stillBody: posed(bodyLayersOf(outfit), geometryOf(pose, stage)),
          },
    [outfit, pose, share, stage, toward],
  );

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
        {...body}
      />
    </>
  );
};

export default memo(Mebumaru);

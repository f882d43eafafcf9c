import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { bodyBoxOf } from '../../character/canvases';
import Figure from '../../character/Figure';
import { shadow } from '../../character/guides/furniture';
import { IDLE_LOOP_SEC } from '../../character/motion/idle';
import { geometryOf } from '../../character/rig/geometry';
import { blended } from '../../character/rig/pose';
import Cel from '../../drawing/Cel';
import { steadyPartsOf } from '../../drawing/shapes';
import { useLoop } from '../../hooks/useLoop';

const ON_THE_WAY = [0, 0.25, 0.5, 0.75, 1];

/**
 * めぶまる in `pose`, breathing and blinking while in view. The shared value
 * `share` moves it from there toward the pose `toward`. It needs a `Viewport`.
 */
const Mebumaru = ({ stage, outfit, pose, toward, share, isCovered }) => {
  const seconds = useLoop(IDLE_LOOP_SEC, isCovered);
  const shown = useDerivedValue(() =>
    toward ? blended(pose, toward, share.value) : pose,
  );
  const body = useMemo(() => {
    const poses = toward
      ? ON_THE_WAY.map(part => blended(pose, toward, part))
      : [pose];
    return {
      bodyBox: bodyBoxOf(poses, stage),
      steadyParts: steadyPartsOf(poses.map(each => geometryOf(each, stage))),
    };
  }, [pose, stage, toward]);

  return (
    <>
      <Cel {...shadow} />
      <Figure
        stage={stage}
        outfit={outfit}
        pose={shown}
        seconds={seconds}
        {...body}
      />
    </>
  );
};

export default memo(Mebumaru);

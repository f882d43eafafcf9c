import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Figure from '../../character/Figure';
import { shadow } from '../../character/guides/furniture';
import { IDLE_LOOP_SEC } from '../../character/motion/idle';
import { passageOf } from '../../character/motion/passage';
import { blended } from '../../character/rig/pose';
import Cel from '../../drawing/Cel';
import { useLoop } from '../../hooks/useLoop';

/**
 * めぶまる in `pose`, breathing and blinking while in view. The shared value
 * `share` moves it from there toward the pose `toward`. It needs a `Viewport`.
 */
const Mebumaru = ({ stage, outfit, pose, toward, share, isCovered }) => {
  const seconds = useLoop(IDLE_LOOP_SEC, isCovered);
  const shown = useDerivedValue(() =>
    toward ? blended(pose, toward, share.value) : pose,
  );
  const body = useMemo(
    () => passageOf(pose, toward, stage),
    [pose, stage, toward],
  );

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

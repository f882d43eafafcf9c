import { memo, useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import LiveShapes from '../drawing/LiveShapes';
import { guideLayers, layersOf } from './layers';
import { alive } from './motion/moods';
import { guidesAt, poseAt } from './motion/timeline';
import { geometryOf } from './rig/geometry';
import { groundLayerOf } from './stills';

/** めぶまる playing a routine from `fromSec`, or frozen there. */
const Demonstration = ({ acts, stage, outfit, fromSec, isPlaying }) => {
  const seconds = useSharedValue(fromSec);

  useEffect(() => {
    const { endSec } = acts.at(-1);
    seconds.value = fromSec;
    if (isPlaying) {
      seconds.value = withTiming(endSec, {
        duration: (endSec - fromSec) * 1000,
        easing: Easing.linear,
        // The movement is the instruction, so Reduce Motion leaves it on.
        reduceMotion: ReduceMotion.Never,
      });
    }
  }, [acts, fromSec, isPlaying, seconds]);

  const geometry = useDerivedValue(() => {
    const at = seconds.value;
    const isLeadIn = at < 0;
    return {
      ...geometryOf(alive(poseAt(acts, at), at), stage),
      ...guidesAt(acts, isLeadIn ? acts[0].keySec : at),
    };
  });

  return (
    <LiveShapes
      layers={[groundLayerOf(acts), ...layersOf(stage, outfit), ...guideLayers]}
      geometry={geometry}
    />
  );
};

export default memo(Demonstration);

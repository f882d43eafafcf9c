import { memo, useEffect } from 'react';
import { View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Cel from '../../drawing/Cel';
import Mover from '../../drawing/Mover';
import { useIsLive } from '../../hooks/useIsLive';
import {
  FLURRY_BOX,
  FLURRY_COUNT,
  flurryMatrix,
  flurryOpacity,
  flurryShapes,
  WEATHER_LOOP_SEC,
} from '../../scenery/weather';
import { range } from '../../utils/numbers';

const TIMING = { duration: WEATHER_LOOP_SEC * 1000, easing: Easing.linear };

const Flurry = ({ weather, number, loop }) => {
  const matrix = useDerivedValue(() =>
    flurryMatrix(weather, number, loop.value),
  );
  const opacity = useDerivedValue(() => flurryOpacity(number, loop.value));
  return (
    <View>
      <Mover matrix={matrix} opacity={opacity}>
        <Cel box={FLURRY_BOX} shapes={flurryShapes(weather)} />
      </Mover>
    </View>
  );
};

/** One layer of weather, falling from the top of its parent. */
const Weather = ({ weather, isNear }) => {
  const isLive = useIsLive();
  const isStill = useReducedMotion() || !isLive;
  const loop = useSharedValue(0);

  useEffect(() => {
    if (!isStill) {
      loop.value = withRepeat(withTiming(loop.value + 1, TIMING), -1);
    }
    return () => cancelAnimation(loop);
  }, [isStill, loop]);

  return (
    <View className="pointer-events-none absolute inset-0 flex-row justify-around">
      {range(FLURRY_COUNT).map(n => (
        <Flurry
          key={n}
          weather={weather}
          number={isNear ? n + FLURRY_COUNT : n}
          loop={loop}
        />
      ))}
    </View>
  );
};

export default memo(Weather);

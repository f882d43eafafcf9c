import { memo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Cel from '../../drawing/Cel';
import Mover from '../../drawing/Mover';
import { useLoop } from '../../drawing/useLoop';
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

const Flurry = memo(({ weather, number, loop }) => {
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
});

/** One layer of weather, falling from the top of its parent. */
const Weather = ({ weather, isNear }) => {
  const seconds = useLoop(WEATHER_LOOP_SEC, useIsLive());
  const loop = useDerivedValue(() => seconds.value / WEATHER_LOOP_SEC);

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

import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { transformOf } from '../../drawing/matrices';
import Picture from '../../drawing/Picture';
import { useLoop } from '../../hooks/useLoop';
import {
  FLURRY_BOX,
  FLURRY_COUNT,
  flurryMatrix,
  flurryOpacity,
  flurryShapes,
  WEATHER_LOOP_SEC,
} from '../../scenery/weather';
import { range } from '../../utils/numbers';

const [LEFT, TOP, SIZE] = FLURRY_BOX;

const laneOf = number => ({
  position: 'absolute',
  pointerEvents: 'none',
  left: `${(((number % FLURRY_COUNT) + 0.5) * 100) / FLURRY_COUNT}%`,
  marginLeft: LEFT,
  top: TOP,
});

const Flurry = ({ weather, shapes, number, seconds }) => {
  const fall = useAnimatedStyle(() => {
    const loop = seconds.value / WEATHER_LOOP_SEC;
    return {
      transform: transformOf(flurryMatrix(weather, number, loop)),
      opacity: flurryOpacity(number, loop),
    };
  });
  return (
    <Animated.View style={[laneOf(number), fall]}>
      <Picture shapes={shapes} box={FLURRY_BOX} size={SIZE} />
    </Animated.View>
  );
};

/** One layer of weather, falling from the top of its parent. */
const Weather = ({ weather, isNear }) => {
  const seconds = useLoop(WEATHER_LOOP_SEC);
  const shapes = flurryShapes(weather);

  return range(FLURRY_COUNT).map(n => (
    <Flurry
      key={n}
      weather={weather}
      shapes={shapes}
      number={isNear ? n + FLURRY_COUNT : n}
      seconds={seconds}
    />
  ));
};

export default memo(Weather);

import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { transformOf } from './matrices';

const AT_ORIGIN = { position: 'absolute', left: 0, top: 0 };

/**
 * Moves its children as one rigid view, which repaints none of them. `matrix`,
 * and `opacity` if given, are shared values.
 */
const Mover = ({ matrix, opacity, children }) => {
  const style = useAnimatedStyle(() => ({
    transform: transformOf(matrix.value),
    opacity: opacity ? opacity.value : 1,
  }));
  return <Animated.View style={[AT_ORIGIN, style]}>{children}</Animated.View>;
};

export default Mover;

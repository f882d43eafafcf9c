import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { transformOf } from './matrices';

export const AT_ORIGIN = { position: 'absolute', left: 0, top: 0 };

/**
 * Moves its children as one rigid view, which repaints none of them. `matrix`,
 * and `opacity` if given, are shared values.
 */
const Mover = ({ matrix, opacity, children }) => {
  const style = useAnimatedStyle(() => {
    const transform = transformOf(matrix.value);
    return opacity ? { transform, opacity: opacity.value } : { transform };
  });
  return <Animated.View style={[AT_ORIGIN, style]}>{children}</Animated.View>;
};

export default Mover;

import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import Shapes from './Shapes';

// The native group is moved by `matrix`, which React must pass as `transform`.
const MatrixGroup = ({ matrix, ...props }) => (
  <G transform={matrix} {...props} />
);

const AnimatedGroup = Animated.createAnimatedComponent(MatrixGroup);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const LivePath = ({ source, ...paint }) => {
  const animatedProps = useAnimatedProps(() => ({ d: source.value }));
  return <AnimatedPath {...paint} animatedProps={animatedProps} />;
};

const LiveGroup = ({ source, children }) => {
  const animatedProps = useAnimatedProps(() => ({ matrix: source.value }));
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <Shapes shapes={children} />
    </AnimatedGroup>
  );
};

/** Draws layers that follow the shared values in `parts`, without React. */
const LiveShapes = ({ layers, parts }) =>
  layers.map(({ part, ...layer }, index) => {
    const Live = layer.children ? LiveGroup : LivePath;
    return part ? (
      <Live key={`${index} ${part}`} source={parts[part]} {...layer} />
    ) : (
      <Shapes key={index} shapes={[layer]} />
    );
  });

export default memo(LiveShapes);

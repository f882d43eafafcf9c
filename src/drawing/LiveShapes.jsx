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

const LivePath = ({ geometry, layer: { part, ...paint } }) => {
  const animatedProps = useAnimatedProps(() => ({ d: geometry.value[part] }));
  return <AnimatedPath {...paint} animatedProps={animatedProps} />;
};

const LiveGroup = ({ geometry, layer: { part, children } }) => {
  const animatedProps = useAnimatedProps(() => ({
    matrix: geometry.value[part],
  }));
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <LiveShapes layers={children} geometry={geometry} />
    </AnimatedGroup>
  );
};

/** Draws layers whose parts follow the shared value `geometry`, without React. */
const LiveShapes = ({ layers, geometry }) =>
  layers.map((layer, index) => {
    const Live = layer.children ? LiveGroup : LivePath;
    return layer.part ? (
      <Live
        key={`${layer.part} ${layer.stroke}`}
        layer={layer}
        geometry={geometry}
      />
    ) : (
      <Shapes key={index} shapes={[layer]} />
    );
  });

export default memo(LiveShapes);

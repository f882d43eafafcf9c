import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheme } from '../../context/theme';
import Canvas from '../../drawing/Canvas';
import Picture from '../../drawing/Picture';
import { landShapes } from '../../scenery/land';

/**
 * Fills its parent with the hills and any `scenery`. What moves goes in as
 * children, on a canvas of its own, so that a frame redraws nothing else.
 */
const Land = ({ stage, box, scenery, children }) => {
  const scheme = useScheme();
  const shapes = useMemo(
    () => [...landShapes(stage, scheme), ...(scenery ?? [])],
    [stage, scheme, scenery],
  );
  const canvas = {
    box,
    preserveAspectRatio: 'xMidYMax meet',
    style: StyleSheet.absoluteFill,
  };
  return (
    <View className="pointer-events-none absolute inset-0">
      <Picture shapes={shapes} {...canvas} />
      <Canvas {...canvas}>{children}</Canvas>
    </View>
  );
};

export default Land;

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Canvas from '../character/Canvas';
import Picture from '../character/Picture';
import { landShapes } from '../character/scenery/land';
import { useScheme } from '../context/theme';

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

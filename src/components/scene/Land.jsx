import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheme } from '../../context/theme';
import Picture from '../../drawing/Picture';
import Viewport from '../../drawing/Viewport';
import { landShapes } from '../../scenery/land';

/**
 * Fills its parent with the hills and any `scenery`. What moves goes in as
 * children, on cels of its own, so that a frame redraws nothing else.
 */
const Land = ({ stage, box, scenery, children }) => {
  const scheme = useScheme();
  const shapes = useMemo(
    () => [...landShapes(stage, scheme), ...(scenery ?? [])],
    [stage, scheme, scenery],
  );
  return (
    <View className="pointer-events-none absolute inset-0">
      <Picture
        shapes={shapes}
        box={box}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      />
      <Viewport box={box}>{children}</Viewport>
    </View>
  );
};

export default Land;

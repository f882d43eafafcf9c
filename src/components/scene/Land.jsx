import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheme } from '../../context/display';
import Picture from '../../drawing/Picture';
import Viewport from '../../drawing/Viewport';
import { useAmbience } from '../../hooks/useAmbience';
import { landShapes } from '../../scenery/land';
import Weather from './Weather';

/**
 * Fills its parent with the hills and any `scenery`. What moves goes in as
 * children, on cels of its own, so that a frame redraws nothing else.
 */
const Land = ({ stage, box, scenery, isLit, children }) => {
  const scheme = useScheme();
  const ambience = useAmbience();
  const shapes = useMemo(
    () => landShapes(stage, scheme, ambience, isLit, scenery),
    [stage, scheme, ambience, isLit, scenery],
  );
  return (
    <View className="pointer-events-none absolute inset-0">
      <Picture
        shapes={shapes}
        box={box}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      />
      {ambience.weather && <Weather isNear weather={ambience.weather} />}
      <Viewport box={box}>{children}</Viewport>
    </View>
  );
};

export default Land;

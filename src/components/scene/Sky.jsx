import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '../../context/theme';
import Picture from '../../drawing/Picture';
import { SKY_BOX, skyGradient, skyShapes } from '../../scenery/sky';
import Gradient from '../ui/Gradient';

/** Fills its parent with the sky of a stage. */
const Sky = ({ stage }) => {
  const scheme = useScheme();
  return (
    <>
      <Gradient colors={skyGradient(stage, scheme)} />
      <Picture
        shapes={skyShapes(stage, scheme)}
        box={SKY_BOX}
        preserveAspectRatio="xMaxYMin slice"
        style={StyleSheet.absoluteFill}
      />
    </>
  );
};

export default memo(Sky);

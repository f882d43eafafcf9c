import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '../../context/display';
import Picture from '../../drawing/Picture';
import { useAmbience } from '../../hooks/useAmbience';
import { HEADROOM, SKY_BOX, skyGradient, skyShapes } from '../../scenery/sky';
import Gradient from '../ui/Gradient';
import Weather from './Weather';

const FRAMED_BOX = [0, HEADROOM, ...SKY_BOX.slice(2)];

/** Fills its parent with the sky of a stage, at this hour. */
const Sky = ({ stage, isLit, isFramed }) => {
  const scheme = useScheme();
  const ambience = useAmbience();
  return (
    <>
      <Gradient colors={skyGradient(stage, scheme, ambience)} />
      <Picture
        shapes={skyShapes(stage, scheme, ambience, isLit)}
        box={isFramed ? FRAMED_BOX : SKY_BOX}
        preserveAspectRatio="xMaxYMin slice"
        style={StyleSheet.absoluteFill}
      />
      {ambience.weather && <Weather weather={ambience.weather} />}
    </>
  );
};

export default memo(Sky);

import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Canvas from './Canvas';
import Shapes from './Shapes';

/** Points for each unit of a drawing, as the nearest `Viewport` shows it. */
export const Sharpness = createContext(1);

/**
 * One small canvas of a moving picture, covering `box`. A phone paints a canvas
 * at its laid-out size, so it is laid out as large as it ends up on screen.
 */
const Cel = ({ box, shapes, children }) => {
  const sharpness = useContext(Sharpness);
  const [x, y, width, height] = box;
  const place = {
    left: x + (width * (1 - sharpness)) / 2,
    top: y + (height * (1 - sharpness)) / 2,
    width: width * sharpness,
    height: height * sharpness,
    transform: [{ scale: 1 / sharpness }],
  };
  return (
    <View className="absolute" style={place}>
      <Canvas box={box}>{children ?? <Shapes shapes={shapes} />}</Canvas>
    </View>
  );
};

export default Cel;

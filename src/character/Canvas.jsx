import Svg, { G } from 'react-native-svg';

/** A drawing surface. `box` is the part in view: [x, y, width, height]. */
const Canvas = ({ box, width = '100%', height = width, style, children }) => (
  <Svg
    aria-hidden
    viewBox={box.join(' ')}
    width={width}
    height={height}
    style={style}
  >
    <G strokeLinecap="round" strokeLinejoin="round">
      {children}
    </G>
  </Svg>
);

export default Canvas;

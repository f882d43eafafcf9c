import Svg from 'react-native-svg';

/** A drawing surface. `box` is the part kept in view: [x, y, width, height]. */
const Canvas = ({ box, size = '100%', children, ...props }) => (
  <Svg
    aria-hidden
    viewBox={box.join(' ')}
    width={size}
    height={size}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...props}
  >
    {children}
  </Svg>
);

export default Canvas;

import Canvas from './Canvas';
import Shapes from './Shapes';

const Picture = ({ shapes, ...canvas }) => (
  <Canvas {...canvas}>
    <Shapes shapes={shapes} />
  </Canvas>
);

export default Picture;

import { memo } from 'react';
import { G, Path } from 'react-native-svg';

const toElement = ({ matrix, children, ...props }, index) =>
  children ? (
    <G key={index} transform={matrix} {...props}>
      {children.map(toElement)}
    </G>
  ) : (
    <Path key={index} {...props} />
  );

const Shapes = ({ shapes }) => shapes.map(toElement);

export default memo(Shapes);

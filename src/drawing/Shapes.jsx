import { memo } from 'react';
import { G, Path } from 'react-native-svg';

const isLonePath = shapes => shapes.length === 1 && !shapes[0].children;

// Each element is a native view, so a group that adds nothing is left out.
const toElement = ({ matrix, children, ...props }, index) => {
  if (!children) {
    return <Path key={index} {...props} />;
  }
  if (isLonePath(children) && props.opacity === undefined) {
    return <Path key={index} transform={matrix} {...children[0]} />;
  }
  return (
    children.length > 0 && (
      <G key={index} transform={matrix} {...props}>
        {children.map(toElement)}
      </G>
    )
  );
};

const Shapes = ({ shapes }) => shapes.map(toElement);

export default memo(Shapes);

import { memo } from 'react';
import { G, Path } from 'react-native-svg';

const FEW = 3;

const areFewPaths = shapes =>
  shapes.length <= FEW && shapes.every(shape => !shape.children);

// Each element is a native view, so a few paths are placed without a group.
const toElement = ({ matrix, children, ...props }, index) => {
  if (!children) {
    return <Path key={index} {...props} />;
  }
  return areFewPaths(children) && (props.opacity ?? 1) === 1 ? (
    children.map((path, at) => <Path key={at} transform={matrix} {...path} />)
  ) : (
    <G key={index} transform={matrix} {...props}>
      <Shapes shapes={children} />
    </G>
  );
};

const Shapes = memo(({ shapes }) => shapes.map(toElement));

export default Shapes;

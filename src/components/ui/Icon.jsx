import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../context/display';

// Font Awesome's drawings may reach this far above and below their own box.
const OVERHANG = 32;

const Icon = ({ icon, tone = 'ink', size = 16 }) => {
  const [width, height, , , d] = icon.icon;
  const box = [0, -OVERHANG, width, height + 2 * OVERHANG];
  return (
    <Svg aria-hidden viewBox={box.join(' ')} width={size} height={size}>
      <Path d={d} fill={usePalette()[tone]} />
    </Svg>
  );
};

export default memo(Icon);

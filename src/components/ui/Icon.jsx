import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../context/theme';

// Font Awesome's drawings may reach this far above and below their own box.
const OVERHANG = 32;

const Icon = ({ icon, tone = 'ink', size = 16 }) => {
  const [width, height, , , d] = icon.icon;
  const box = [0, -OVERHANG, width, height + 2 * OVERHANG];
  return (
    <View aria-hidden>
      <Svg viewBox={box.join(' ')} width={size} height={size}>
        <Path d={d} fill={usePalette()[tone]} />
      </Svg>
    </View>
  );
};

export default memo(Icon);

import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/theme';

const Icon = ({ icon, tone = 'ink', size = 16 }) => (
  <View aria-hidden>
    <FontAwesomeIcon icon={icon} size={size} color={usePalette()[tone]} />
  </View>
);

export default memo(Icon);

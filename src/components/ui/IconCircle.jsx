import { View } from 'react-native';
import Icon from './Icon';
import { TINTS } from './tints';

const IconCircle = ({ icon, tone = 'leaf' }) => (
  <View
    className={`h-9 w-9 items-center justify-center rounded-full ${TINTS[tone]}`}
  >
    <Icon icon={icon} tone={tone} />
  </View>
);

export default IconCircle;

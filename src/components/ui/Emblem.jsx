import { View } from 'react-native';
import { usePalette } from '../../context/display';
import Gradient from './Gradient';
import Icon from './Icon';

const Emblem = ({ icon, tone = 'leaf' }) => {
  const palette = usePalette();
  return (
    <View className="h-20 w-20 items-center justify-center self-center overflow-hidden rounded-full">
      <Gradient colors={[palette[`${tone}Bright`], palette[tone]]} />
      <Icon icon={icon} tone="onFill" size={34} />
    </View>
  );
};

export default Emblem;

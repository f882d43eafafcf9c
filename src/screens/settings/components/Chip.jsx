import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Icon from '../../../components/ui/Icon';
import Touchable from '../../../components/ui/Touchable';

const Chip = ({ text, icon, surface = 'bg-inset', isChosen, ...props }) => (
  <Touchable
    aria-checked={isChosen}
    className={`min-w-11 items-center justify-center rounded-control border-2 border-card ${
      isChosen ? 'bg-leaf' : surface
    }`}
    {...props}
  >
    {icon && (
      <View className="absolute right-1.5 top-0.5">
        <Icon icon={icon} tone={isChosen ? 'onFill' : 'water'} size={9} />
      </View>
    )}
    <AppText variant="strong" tone={isChosen ? 'onFill' : 'inkSoft'}>
      {text}
    </AppText>
  </Touchable>
);

export default Chip;

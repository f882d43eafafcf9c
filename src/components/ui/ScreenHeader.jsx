import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { icons } from '../../constants/icons';
import { common } from '../../constants/wording/common';
import AppText from './AppText';
import RoundButton from './RoundButton';
import { useCompactVariant } from './textVariants';

const ScreenHeader = ({ title, children }) => {
  const navigation = useNavigation();
  const variant = useCompactVariant('title', 'cue', 'heading', 'strong');

  return (
    <View className="flex-row flex-wrap items-center gap-3 px-5 py-2">
      <RoundButton
        label={common.back}
        icon={icons.left}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant={variant} className="grow">
        {title}
      </AppText>
      {children}
    </View>
  );
};

export default ScreenHeader;

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import CoinPill from '../../../components/rewards/CoinPill';
import Pill from '../../../components/ui/Pill';
import RoundButton from '../../../components/ui/RoundButton';
import { icons } from '../../../constants/icons';
import { routes } from '../../../constants/routes';
import { home } from '../../../constants/wording/care';
import { titles } from '../../../constants/wording/common';
import { useSelected } from '../../../context/AppContext';
import { selectStreak } from '../../../store/selectors';

const TopBar = () => {
  const navigation = useNavigation();
  const streak = useSelected(selectStreak);
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <View className="flex-1 flex-row flex-wrap gap-2">
        <Pill text={home.streak(streak)} />
        <CoinPill />
      </View>
      <RoundButton
        label={titles.settings}
        icon={icons.gear}
        onPress={() => navigation.navigate(routes.settings)}
      />
    </View>
  );
};

export default memo(TopBar);

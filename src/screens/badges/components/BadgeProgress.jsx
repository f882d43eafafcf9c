import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Meter from '../../../components/ui/Meter';
import { common } from '../../../constants/wording/common';

const BadgeProgress = ({ count, threshold, variant }) => (
  <View className="gap-0.5 self-stretch px-2 pt-1">
    <Meter share={count / threshold} />
    <AppText variant={variant} tone="inkMuted" className="text-center">
      {common.fraction(count, threshold)}
    </AppText>
  </View>
);

export default BadgeProgress;

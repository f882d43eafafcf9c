import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';
import { recordWords } from '../../../constants/wording/collection';
import { dates } from '../../../constants/wording/common';
import Picture from '../../../drawing/Picture';
import { flowerHead } from '../../../scenery/garden';

const HEAD_BOX = [-12, -12, 24, 24];

const CalendarDay = ({
  date,
  marking: { count, isToday, isChosen } = {},
  onPress,
}) => {
  const className = `min-h-12 grow items-center self-stretch rounded-xl border ${
    isToday ? 'border-leaf-bright' : 'border-card'
  } ${isChosen ? 'bg-leaf-tint' : 'bg-card'}`;
  const number = (
    <AppText variant="caption" tone={count ? 'ink' : 'inkMuted'}>
      {date.day}
    </AppText>
  );

  return count ? (
    <Touchable
      label={recordWords.dayWithCare(dates.day(date.dateString), count)}
      className={className}
      onPress={() => onPress(date)}
    >
      {number}
      <Picture shapes={flowerHead(date.day)} box={HEAD_BOX} size={24} />
    </Touchable>
  ) : (
    <View className={className}>{number}</View>
  );
};

export default CalendarDay;

import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';
import { recordWords } from '../../../constants/wording/collection';
import { dates } from '../../../constants/wording/common';
import { useDaySize } from '../calendarGrid';

const CalendarDay = ({
  date,
  marking: { count, isToday, isChosen } = {},
  onPress,
}) => {
  const size = useDaySize();
  const frame = `rounded-xl border ${
    isToday ? 'border-leaf-bright' : 'border-card'
  }`;

  return count ? (
    <Touchable
      label={recordWords.dayWithCare(dates.day(date.dateString), count)}
      className={`items-center ${frame} ${
        isChosen ? 'bg-leaf-tint' : 'bg-card'
      }`}
      style={size}
      onPress={() => onPress(date)}
    >
      <AppText variant="caption">{date.day}</AppText>
    </Touchable>
  ) : (
    <AppText
      variant="caption"
      tone="inkMuted"
      className={`text-center ${frame}`}
      style={size}
    >
      {date.day}
    </AppText>
  );
};

export default CalendarDay;

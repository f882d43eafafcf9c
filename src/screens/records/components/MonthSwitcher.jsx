import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import RoundButton from '../../../components/ui/RoundButton';
import { icons } from '../../../constants/icons';
import { recordWords } from '../../../constants/wording/collection';
import { dates } from '../../../constants/wording/common';
import { useSelected } from '../../../context/AppContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectRecords } from '../../../store/selectors';
import { addMonths, monthOf } from '../../../utils/calendar';

const MonthSwitcher = ({ month, today, onChange }) => {
  const { tallies } = useSelected(selectRecords);
  const known = [tallies.firstCareDate, tallies.latestCareDate, today]
    .filter(Boolean)
    .map(monthOf);

  useAnnouncement(dates.month(month));

  return (
    <View className="flex-row items-center justify-between">
      <RoundButton
        label={recordWords.previousMonth}
        icon={icons.left}
        disabled={!known.some(other => other < month)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText role="heading" variant="heading">
        {dates.month(month)}
      </AppText>
      <RoundButton
        label={recordWords.nextMonth}
        icon={icons.right}
        disabled={!known.some(other => other > month)}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
};

export default MonthSwitcher;

import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import RoundButton from '../../../components/ui/RoundButton';
import { useCompactVariant } from '../../../components/ui/textVariants';
import { icons } from '../../../constants/icons';
import { recordWords } from '../../../constants/wording/collection';
import { dates } from '../../../constants/wording/common';
import { useActions, useSelected } from '../../../context/AppContext';
import { useIsTextLarge } from '../../../context/display';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectRecords } from '../../../store/selectors';
import { monthOf } from '../../../utils/calendar';
import MonthDialog from './MonthDialog';

/** Moves among the months that have had care, and this one. */
const MonthSwitcher = ({ month, today, onChange }) => {
  const { listMonths } = useActions();
  const { tallies } = useSelected(selectRecords);
  const isTextLarge = useIsTextLarge();
  const variant = useCompactVariant('heading', 'strong', 'label');
  const [offered, setOffered] = useState(null);
  const ends = [tallies.firstCareDate, tallies.latestCareDate, today]
    .filter(Boolean)
    .map(monthOf);

  // Only a tap asks, so that opening きろく costs the same after ten years.
  const months = () => [...listMonths(), monthOf(today)].sort();

  const handleChoose = chosen => {
    setOffered(null);
    onChange(chosen);
  };

  useAnnouncement(dates.month(month));

  return (
    <>
      <View className="flex-row items-center justify-between gap-1">
        <RoundButton
          label={recordWords.previousMonth}
          icon={icons.left}
          disabled={!ends.some(other => other < month)}
          onPress={() => onChange(months().findLast(other => other < month))}
        />
        <Card
          label={`${dates.month(month)} ${recordWords.chooseMonth}`}
          className={`shrink flex-row items-center gap-2 ${
            isTextLarge ? 'px-2' : 'px-5'
          }`}
          onPress={() => setOffered(months())}
        >
          <AppText variant={variant} className="shrink">
            {dates.month(month)}
          </AppText>
          {!isTextLarge && <Icon icon={icons.down} tone="inkSoft" size={12} />}
        </Card>
        <RoundButton
          label={recordWords.nextMonth}
          icon={icons.right}
          disabled={!ends.some(other => other > month)}
          onPress={() => onChange(months().find(other => other > month))}
        />
      </View>
      {offered && (
        <MonthDialog
          months={offered}
          shown={month}
          onChoose={handleChoose}
          onClose={() => setOffered(null)}
        />
      )}
    </>
  );
};

export default MonthSwitcher;

import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Dialog from '../../../components/ui/Dialog';
import Segments from '../../../components/ui/Segments';
import Touchable from '../../../components/ui/Touchable';
import { recordWords } from '../../../constants/wording/collection';
import { addMonths, partsOf } from '../../../utils/calendar';
import { range } from '../../../utils/numbers';

const LOOKS = {
  shown: { surface: 'bg-leaf', tone: 'onFill', variant: 'strong' },
  offered: { surface: 'bg-leaf-tint', tone: 'leaf', variant: 'strong' },
  empty: { surface: 'bg-card', tone: 'inkMuted', variant: 'body' },
};

const yearOf = month => partsOf(month)[0];

/** Offers each of `months`, a year at a time. */
const MonthDialog = ({ months, shown, onChoose, onClose }) => {
  const [year, setYear] = useState(yearOf(shown));

  const renderMonth = index => {
    const month = addMonths(`${year}-01`, index);
    const standing = months.includes(month) ? 'offered' : 'empty';
    const { surface, ...type } = LOOKS[month === shown ? 'shown' : standing];
    const name = recordWords.monthName(index + 1);
    return (
      <Touchable
        key={index}
        label={name}
        disabled={standing === 'empty'}
        className={`w-[30%] grow items-center justify-center rounded-control ${surface}`}
        onPress={() => onChoose(month)}
      >
        <AppText {...type}>{name}</AppText>
      </Touchable>
    );
  };

  return (
    <Dialog title={recordWords.chooseMonth} quiet={{ onPress: onClose }}>
      <Segments
        label={recordWords.yearsLabel}
        options={[...new Set(months.map(yearOf))]}
        nameOf={recordWords.yearName}
        value={year}
        onChange={setYear}
      />
      <View className="flex-row flex-wrap gap-2">
        {range(12).map(renderMonth)}
      </View>
    </Dialog>
  );
};

export default MonthDialog;

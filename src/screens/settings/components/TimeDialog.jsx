import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Dialog from '../../../components/ui/Dialog';
import Grid from '../../../components/ui/Grid';
import Icon from '../../../components/ui/Icon';
import { TINTS } from '../../../components/ui/tints';
import { icons } from '../../../constants/icons';
import { reminderWords } from '../../../constants/wording/settings';
import { isQuietAt } from '../../../rules/reminderTimes';
import { minutesOf, timeOf } from '../../../utils/calendar';
import { range } from '../../../utils/numbers';
import Chip from './Chip';

const RESTING = {
  icon: icons.moon,
  surface: TINTS.water,
  accessibilityHint: reminderWords.resting,
};

const Choices = ({ unit, values, columns, value, isResting, onChange }) => (
  <View role="radiogroup" aria-label={unit}>
    <Grid columns={columns} largeTextColumns={columns / 2} gap={0}>
      {values.map(option => (
        <Chip
          key={option}
          role="radio"
          text={`${option}${unit}`}
          label={`${option}${unit}`}
          isChosen={option === value}
          onPress={() => onChange(option)}
          {...(isResting?.(option) && RESTING)}
        />
      ))}
    </Grid>
  </View>
);

/** Any time is two taps away, with no keyboard and nothing to drag. */
const TimeDialog = ({ name, time, onPick, onCancel }) => {
  const [hour, setHour] = useState(Math.floor(minutesOf(time) / 60));
  const [minute, setMinute] = useState(minutesOf(time) % 60);
  const picked = timeOf(hour * 60 + minute);

  return (
    <Dialog
      title={reminderWords.pickTitle(name)}
      main={{ label: reminderWords.pickDone, onPress: () => onPick(picked) }}
      quiet={{ onPress: onCancel }}
    >
      <AppText variant="title" tone="leaf" className="-my-2 text-center">
        {picked}
      </AppText>
      <Choices
        unit={reminderWords.hours}
        values={range(24)}
        columns={6}
        value={hour}
        isResting={option => isQuietAt(option * 60)}
        onChange={setHour}
      />
      <View className="-mt-2 flex-row items-center justify-center gap-1.5">
        <Icon icon={icons.moon} tone="water" size={12} />
        <AppText variant="caption" tone="inkSoft" className="shrink">
          {reminderWords.resting}
        </AppText>
      </View>
      <Choices
        unit={reminderWords.minutes}
        values={[0, 15, 30, 45]}
        columns={4}
        value={minute}
        onChange={setMinute}
      />
    </Dialog>
  );
};

export default TimeDialog;

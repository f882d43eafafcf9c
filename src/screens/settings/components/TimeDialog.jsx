import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Dialog from '../../../components/ui/Dialog';
import Grid from '../../../components/ui/Grid';
import { reminderWords } from '../../../constants/wording/settings';
import { minutesOf, timeOf } from '../../../utils/calendar';
import { range } from '../../../utils/numbers';
import Chip from './Chip';

const Choices = ({ unit, values, columns, value, onChange }) => (
  <View role="radiogroup" aria-label={unit}>
    <Grid columns={columns} largeTextColumns={columns / 2} gap="gap-0">
      {values.map(option => (
        <Chip
          key={option}
          role="radio"
          text={`${option}${unit}`}
          label={`${option}${unit}`}
          isChosen={option === value}
          onPress={() => onChange(option)}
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
        onChange={setHour}
      />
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

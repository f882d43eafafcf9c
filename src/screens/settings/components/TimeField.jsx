import { useState } from 'react';
import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';
import TimeDialog from './TimeDialog';

const TimeField = ({ name, time, onChange }) => {
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = picked => {
    setIsPicking(false);
    onChange(picked);
  };

  return (
    <>
      <Touchable
        label={`${name} ${time}`}
        className="items-center rounded-control bg-inset py-2"
        onPress={() => setIsPicking(true)}
      >
        <AppText variant="caption" tone="inkSoft">
          {name}
        </AppText>
        <AppText variant="cue">{time}</AppText>
      </Touchable>
      {isPicking && (
        <TimeDialog
          name={name}
          time={time}
          onPick={handlePick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default TimeField;

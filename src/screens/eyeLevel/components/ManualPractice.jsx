import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import Button from '../../../components/Button';
import Cue from '../../../components/Cue';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { icons } from '../../../constants/icons';
import { eyeLevel } from '../../../constants/wording/care';
import GazeScene from './GazeScene';
import ManualTimer from './ManualTimer';

/** Stands in when there is no sensor. It records nothing. */
const ManualPractice = () => {
  const gaze = useSharedValue(1);
  const [round, setRound] = useState(0);
  useAnnouncement(eyeLevel.unavailable);

  const handleStart = () => setRound(round + 1);

  return (
    <>
      <GazeScene gaze={gaze} />
      <Cue cue={eyeLevel.unavailable} advice={eyeLevel.manualHelp} />
      {round === 0 ? (
        <Button
          label={eyeLevel.manualStart}
          icon={icons.play}
          onPress={handleStart}
        />
      ) : (
        <ManualTimer key={round} onAgain={handleStart} />
      )}
    </>
  );
};

export default ManualPractice;

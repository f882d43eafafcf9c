import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import Button from '../../../components/ui/Button';
import Headline from '../../../components/ui/Headline';
import { icons } from '../../../constants/icons';
import { eyeLevel } from '../../../constants/wording/care';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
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
      <Headline title={eyeLevel.unavailable} detail={eyeLevel.manualHelp} />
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

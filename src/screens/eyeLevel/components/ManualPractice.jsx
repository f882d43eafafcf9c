import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import CareLayout from '../../../components/care/CareLayout';
import Button from '../../../components/ui/Button';
import { icons } from '../../../constants/icons';
import { eyeLevel } from '../../../constants/wording/care';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSpoken } from '../../../hooks/useVoice';
import GazeScene from './GazeScene';
import ManualTimer from './ManualTimer';

/** Stands in when there is no sensor. It records nothing. */
const ManualPractice = ({ voice }) => {
  const gaze = useSharedValue(1);
  const [round, setRound] = useState(0);
  useAnnouncement(eyeLevel.unavailable);
  useSpoken(eyeLevel.unavailable, { isHeard: voice.canSpeak && round === 0 });

  const handleStart = () => setRound(round + 1);

  const picture = <GazeScene gaze={gaze} />;

  return round === 0 ? (
    <CareLayout
      picture={picture}
      voice={voice}
      cue={eyeLevel.unavailable}
      advice={eyeLevel.manualHelp}
    >
      <Button
        label={eyeLevel.manualStart}
        icon={icons.play}
        onPress={handleStart}
      />
    </CareLayout>
  ) : (
    <ManualTimer
      key={round}
      picture={picture}
      voice={voice}
      onAgain={handleStart}
    />
  );
};

export default ManualPractice;

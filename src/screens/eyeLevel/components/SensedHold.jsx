import { useDerivedValue } from 'react-native-reanimated';
import CareLayout from '../../../components/care/CareLayout';
import CountdownCard from '../../../components/care/CountdownCard';
import Button from '../../../components/ui/Button';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { eyeLevel } from '../../../constants/wording/care';
import { common, voiceWords } from '../../../constants/wording/common';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSpoken } from '../../../hooks/useVoice';
import { gazeAt, HOLD_SEC } from '../../../rules/eyeLevel';
import Gauge from './Gauge';
import GazeScene from './GazeScene';

// A count of every second would leave no room for the hints.
const SPOKEN_SECONDS = [15, 10, 5];

const SensedHold = ({ pitch, hint, secondsLeft, isPaused, resume, voice }) => {
  const gaze = useDerivedValue(() => gazeAt(pitch.value));
  const [cue, advice] = isPaused
    ? [eyeLevel.paused, eyeLevel.pausedHelp]
    : [eyeLevel.hints[hint], eyeLevel.advice];
  const count =
    SPOKEN_SECONDS.includes(secondsLeft) && common.secondsLeft(secondsLeft);
  const hasBegun = secondsLeft < HOLD_SEC;
  const isLast = secondsLeft === 0;
  const isHeard = voice.canSpeak && !isPaused;
  const line = hasBegun || hint !== 'low' ? cue : advice;

  useAnnouncement(count);
  useAnnouncement(cue);
  useSpoken(hasBegun && count, { isHeard, isLast });
  useSpoken(isLast ? voiceWords.farewell : line, { isHeard, isLast });

  return (
    <CareLayout
      picture={<GazeScene gaze={gaze} />}
      voice={voice}
      cue={cue}
      advice={advice}
      aside={
        <Phrases isCentered variant="caption" tone="inkSoft">
          {eyeLevel.gaugeHelp}
        </Phrases>
      }
    >
      <CountdownCard leftMs={secondsLeft * 1000} totalMs={HOLD_SEC * 1000}>
        {isPaused ? (
          <Button
            label={common.resume}
            icon={icons.play}
            className="flex-1"
            onPress={resume}
          />
        ) : (
          <Gauge pitch={pitch} hint={hint} />
        )}
      </CountdownCard>
    </CareLayout>
  );
};

export default SensedHold;

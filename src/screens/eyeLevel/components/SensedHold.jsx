import { useDerivedValue } from 'react-native-reanimated';
import CountdownCard from '../../../components/care/CountdownCard';
import Headline from '../../../components/ui/Headline';
import Phrases from '../../../components/ui/Phrases';
import { eyeLevel } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { gazeAt, HOLD_SEC } from '../../../rules/eyeLevel';
import Gauge from './Gauge';
import GazeScene from './GazeScene';

// Speech is queued, so a count of every second would hold up the hints.
const SPOKEN_SECONDS = [15, 10, 5];

const SensedHold = ({ pitch, hint, secondsLeft, isPaused }) => {
  const gaze = useDerivedValue(() => gazeAt(pitch.value));
  const [title, detail] = isPaused
    ? [eyeLevel.paused, eyeLevel.pausedHelp]
    : [eyeLevel.hints[hint], eyeLevel.advice];

  useAnnouncement(
    SPOKEN_SECONDS.includes(secondsLeft) && common.secondsLeft(secondsLeft),
  );
  useAnnouncement(title);

  return (
    <>
      <GazeScene gaze={gaze} />
      <Headline title={title} detail={detail} />
      <CountdownCard leftMs={secondsLeft * 1000} totalMs={HOLD_SEC * 1000}>
        <Gauge pitch={pitch} hint={hint} />
      </CountdownCard>
      <Phrases isCentered variant="caption" tone="inkSoft">
        {eyeLevel.gaugeHelp}
      </Phrases>
    </>
  );
};

export default SensedHold;

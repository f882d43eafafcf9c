import { useDerivedValue } from 'react-native-reanimated';
import CountdownCard from '../../../components/care/CountdownCard';
import Headline from '../../../components/ui/Headline';
import Phrases from '../../../components/ui/Phrases';
import { eyeLevel } from '../../../constants/wording/care';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { gazeAt, HOLD_SEC } from '../../../rules/eyeLevel';
import Gauge from './Gauge';
import GazeScene from './GazeScene';

const SensedHold = ({ pitch, hint, secondsLeft }) => {
  const gaze = useDerivedValue(() => gazeAt(pitch.value));
  useAnnouncement(eyeLevel.hints[hint]);
  return (
    <>
      <GazeScene gaze={gaze} />
      <Headline title={eyeLevel.hints[hint]} detail={eyeLevel.advice} />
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

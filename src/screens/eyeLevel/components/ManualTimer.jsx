import Button from '../../../components/Button';
import CountdownCard from '../../../components/CountdownCard';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { usePlayback } from '../../../components/hooks/usePlayback';
import { usePulse } from '../../../components/hooks/usePulse';
import PauseButton from '../../../components/PauseButton';
import Phrases from '../../../components/Phrases';
import { eyeLevel } from '../../../constants/wording/care';
import { HOLD_SEC } from '../../../rules/eyeLevel';

const ManualTimer = ({ onAgain }) => {
  const [playback, send] = usePlayback(HOLD_SEC, 0);
  const { status, elapsedMs, totalMs } = playback;
  const isFinished = status === 'finished';
  const line = isFinished ? eyeLevel.manualDone : eyeLevel.manualRunning;

  usePulse(isFinished ? 1 : 0);
  useAnnouncement(line);

  return (
    <>
      <CountdownCard leftMs={totalMs - elapsedMs} totalMs={totalMs}>
        <Phrases variant="strong" className="flex-1">
          {line}
        </Phrases>
      </CountdownCard>
      {isFinished ? (
        <Button label={eyeLevel.manualAgain} onPress={onAgain} />
      ) : (
        <PauseButton playback={playback} send={send} />
      )}
    </>
  );
};

export default ManualTimer;

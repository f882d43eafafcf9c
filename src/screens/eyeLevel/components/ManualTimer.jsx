import CountdownCard from '../../../components/care/CountdownCard';
import PauseButton from '../../../components/care/PauseButton';
import Button from '../../../components/ui/Button';
import Phrases from '../../../components/ui/Phrases';
import { eyeLevel } from '../../../constants/wording/care';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePlayback } from '../../../hooks/usePlayback';
import { usePulse } from '../../../hooks/usePulse';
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

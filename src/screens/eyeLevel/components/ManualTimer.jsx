import CareLayout from '../../../components/care/CareLayout';
import CountdownCard from '../../../components/care/CountdownCard';
import PauseButton from '../../../components/care/PauseButton';
import Button from '../../../components/ui/Button';
import { eyeLevel } from '../../../constants/wording/care';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePlayback } from '../../../hooks/usePlayback';
import { usePulse } from '../../../hooks/usePulse';
import { useUnderWay } from '../../../hooks/useUnderWay';
import { useSpoken } from '../../../hooks/useVoice';
import { HOLD_SEC } from '../../../rules/eyeLevel';

const ManualTimer = ({ picture, voice, onAgain }) => {
  const [playback, send] = usePlayback(HOLD_SEC, { leadInMs: 0 });
  const { status, elapsedMs, totalMs } = playback;
  const isFinished = status === 'finished';
  const line = isFinished ? eyeLevel.manualDone : eyeLevel.manualRunning;

  useUnderWay({ progress: elapsedMs, isStopped: isFinished });
  usePulse(isFinished ? 1 : 0);
  useAnnouncement(line);
  useSpoken(line, {
    isHeard: voice.canSpeak && status !== 'paused',
    isLast: isFinished,
  });

  return (
    <CareLayout
      picture={picture}
      voice={voice}
      cue={line}
      advice={eyeLevel.unavailable}
    >
      <CountdownCard leftMs={totalMs - elapsedMs} totalMs={totalMs}>
        {isFinished ? (
          <Button
            kind="soft"
            label={eyeLevel.manualAgain}
            className="flex-1"
            onPress={onAgain}
          />
        ) : (
          <PauseButton status={status} send={send} className="flex-1" />
        )}
      </CountdownCard>
    </CareLayout>
  );
};

export default ManualTimer;

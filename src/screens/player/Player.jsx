import { useMemo } from 'react';
import { choreograph } from '../../character/motion/choreography';
import PauseButton from '../../components/care/PauseButton';
import UnsavedSessionDialog from '../../components/care/UnsavedSessionDialog';
import Headline from '../../components/ui/Headline';
import Screen from '../../components/ui/Screen';
import { routineById } from '../../content/routines';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLook } from '../../hooks/useLook';
import { usePlayback } from '../../hooks/usePlayback';
import { usePulse } from '../../hooks/usePulse';
import { useSession } from '../../hooks/useSession';
import { routineSession } from '../../rules/completion';
import { positionIn } from '../../rules/playback';
import PlayerHeader from './components/PlayerHeader';
import StopDialog from './components/StopDialog';
import Studio from './components/Studio';
import UpNext from './components/UpNext';
import { useStop } from './useStop';

const Player = ({ navigation, route }) => {
  const routine = routineById(route.params.routineId);
  const look = useLook();
  const [playback, send] = usePlayback(routine.durationSec);
  const { isStopped, stop, dismiss, goOn } = useStop(send);
  const session = useSession(
    routineSession(routine),
    playback.status === 'finished',
  );

  const position = positionIn(routine.steps, playback.elapsedMs);
  const { cue, advice } = routine.steps[position.index];
  const isPlaying = playback.status === 'playing';
  const fromMs = isPlaying ? playback.playedFromMs : playback.elapsedMs;
  const acts = useMemo(
    () => choreograph(routine, look.stage),
    [routine, look.stage],
  );

  usePulse(position.ended);
  useAnnouncement(`${cue}。${advice}`);

  return (
    <Screen
      header={
        <PlayerHeader routine={routine} position={position} onStop={stop} />
      }
      footer={<PauseButton playback={playback} send={send} />}
    >
      <Studio
        {...look}
        acts={acts}
        act={acts[position.index]}
        fromSec={fromMs / 1000}
        isPlaying={isPlaying}
      />
      <Headline title={cue} detail={advice} />
      <UpNext steps={routine.steps} position={position} playback={playback} />
      {isStopped && (
        <StopDialog
          onLeave={navigation.popToTop}
          onGoOn={goOn}
          onDismiss={dismiss}
        />
      )}
      {session.isUnsaved && <UnsavedSessionDialog onRetry={session.save} />}
    </Screen>
  );
};

export default Player;

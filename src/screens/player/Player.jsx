import { useMemo } from 'react';
import Demonstration from '../../character/Demonstration';
import { moveBox } from '../../character/framing';
import { choreograph } from '../../character/motion/choreography';
import { propShapesOf } from '../../character/stills';
import PauseButton from '../../components/care/PauseButton';
import UnsavedSessionDialog from '../../components/care/UnsavedSessionDialog';
import Scene from '../../components/scene/Scene';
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
  const sceneries = useMemo(() => acts.map(propShapesOf), [acts]);

  usePulse(position.ended);
  useAnnouncement(`${cue}。${advice}`);

  return (
    <Screen
      header={
        <PlayerHeader routine={routine} position={position} onStop={stop} />
      }
      footer={<PauseButton playback={playback} send={send} />}
    >
      <Scene
        stage={look.stage}
        box={moveBox(look.stage)}
        scenery={sceneries[position.index]}
      >
        <Demonstration
          {...look}
          acts={acts}
          fromSec={fromMs / 1000}
          isPlaying={isPlaying}
        />
      </Scene>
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

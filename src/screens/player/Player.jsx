import { useMemo } from 'react';
import { choreograph } from '../../character/motion/choreography';
import CareLayout from '../../components/care/CareLayout';
import CountdownCard from '../../components/care/CountdownCard';
import PauseButton from '../../components/care/PauseButton';
import UnsavedSessionDialog from '../../components/care/UnsavedSessionDialog';
import Page from '../../components/ui/Page';
import Phrases from '../../components/ui/Phrases';
import { routineById } from '../../content/routines';
import { useIsTextLarge } from '../../context/theme';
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
import { outlookAt } from './outlook';
import { useStop } from './useStop';

const Player = ({ navigation, route }) => {
  const routine = routineById(route.params.routineId);
  const look = useLook();
  const isTextLarge = useIsTextLarge();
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
  const { countdown, ...outlook } = outlookAt(
    routine.steps,
    position,
    playback.elapsedMs,
  );

  usePulse(position.ended);
  useAnnouncement(`${cue}。${advice}`);

  return (
    <Page
      header={
        <PlayerHeader
          routine={routine}
          position={position}
          playback={playback}
          onStop={stop}
        />
      }
    >
      <CareLayout
        picture={
          <Studio
            {...look}
            acts={acts}
            act={acts[position.index]}
            fromSec={fromMs / 1000}
            isPlaying={isPlaying}
          />
        }
        cue={cue}
        advice={advice}
        aside={
          isTextLarge && (
            <>
              <UpNext isCentered {...outlook} />
              <Phrases isCentered variant="tiny" tone="inkSoft">
                {routine.title}
              </Phrases>
            </>
          )
        }
      >
        <CountdownCard {...countdown}>
          {!isTextLarge && <UpNext className="flex-1" {...outlook} />}
          <PauseButton
            playback={playback}
            send={send}
            isSquare={!isTextLarge}
            className={isTextLarge ? 'flex-1' : ''}
          />
        </CountdownCard>
      </CareLayout>
      {isStopped && (
        <StopDialog
          onLeave={navigation.popToTop}
          onGoOn={goOn}
          onDismiss={dismiss}
        />
      )}
      {session.isUnsaved && <UnsavedSessionDialog onRetry={session.save} />}
    </Page>
  );
};

export default Player;

import { phaseAt } from '../../character/motion/timeline';
import CareLayout from '../../components/care/CareLayout';
import CountdownCard from '../../components/care/CountdownCard';
import PauseButton from '../../components/care/PauseButton';
import UnsavedSessionDialog from '../../components/care/UnsavedSessionDialog';
import Note from '../../components/ui/Note';
import Page from '../../components/ui/Page';
import Phrases from '../../components/ui/Phrases';
import { player } from '../../constants/wording/care';
import { common } from '../../constants/wording/common';
import { moveNameOf } from '../../content/moves';
import { routineById } from '../../content/routines';
import { useIsTextLarge } from '../../context/display';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLook } from '../../hooks/useLook';
import { usePlayback } from '../../hooks/usePlayback';
import { usePulse } from '../../hooks/usePulse';
import { useSession } from '../../hooks/useSession';
import { useVoice } from '../../hooks/useVoice';
import { routineSession } from '../../rules/completion';
import { LEAD_IN_MS, positionIn } from '../../rules/playback';
import PhaseWord from './components/PhaseWord';
import PlayerHeader from './components/PlayerHeader';
import RestButton from './components/RestButton';
import StopDialog from './components/StopDialog';
import Studio from './components/Studio';
import UpNext from './components/UpNext';
import { outlookAt } from './outlook';
import { useActs } from './useActs';
import { useNarration } from './useNarration';
import { useStop } from './useStop';

const Player = ({ navigation, route }) => {
  const routine = routineById(route.params.routineId);
  const look = useLook();
  const voice = useVoice();
  const isTextLarge = useIsTextLarge();
  const { steps, acts, marksMs, toggleRest, isUnsaved } = useActs(
    routine,
    look.stage,
  );
  const [playback, send] = usePlayback(routine.durationSec, { marksMs });
  const { isStopped, stop, dismiss, goOn } = useStop(send);
  const session = useSession(routineSession(routine), {
    progress: LEAD_IN_MS + playback.elapsedMs,
    isStopped,
    isFinished: playback.status === 'finished',
  });

  const position = positionIn(steps, playback.elapsedMs);
  const atSec = playback.elapsedMs / 1000;
  const step = steps[position.index];
  const move = routine.steps[position.index].animationKey;
  const isRested = step.animationKey !== move;
  const advice = isRested ? player.resting(moveNameOf(move)) : step.advice;
  const { word, round, rounds } = phaseAt(acts, atSec);
  const isPlaying = playback.status === 'playing';
  const fromMs = isPlaying ? playback.playedFromMs : playback.elapsedMs;
  const { countdown, ...outlook } = outlookAt(
    steps,
    position,
    playback.elapsedMs,
  );

  usePulse(position.ended);
  useAnnouncement(`${step.cue}。${advice}`);
  useNarration(voice, playback, step, acts[position.index]);

  const restButton = (
    <RestButton isRested={isRested} onPress={() => toggleRest(move, atSec)} />
  );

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
          <>
            <Studio
              {...look}
              acts={acts}
              act={acts[position.index]}
              fromSec={fromMs / 1000}
              isPlaying={isPlaying}
            />
            <PhaseWord
              word={word}
              round={round}
              rounds={rounds}
              side={step.side}
              isPaused={playback.status === 'paused'}
            />
          </>
        }
        voice={voice}
        cue={step.cue}
        advice={advice}
        aside={
          isTextLarge && (
            <>
              {restButton}
              <UpNext isCentered {...outlook} />
              <Phrases isCentered variant="tiny" tone="inkSoft">
                {routine.title}
              </Phrases>
            </>
          )
        }
      >
        {isUnsaved && <Note isProblem>{common.notSaved}</Note>}
        <CountdownCard {...countdown}>
          {!isTextLarge && <UpNext className="flex-1" {...outlook} />}
          <PauseButton
            status={playback.status}
            send={send}
            isSquare={!isTextLarge}
            className={isTextLarge ? 'flex-1' : ''}
          />
        </CountdownCard>
        {!isTextLarge && restButton}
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

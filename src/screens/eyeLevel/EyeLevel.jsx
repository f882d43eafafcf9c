import UnsavedSessionDialog from '../../components/care/UnsavedSessionDialog';
import Page from '../../components/ui/Page';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { titles } from '../../constants/wording/common';
import { usePulse } from '../../hooks/usePulse';
import { useSession } from '../../hooks/useSession';
import { useVoice } from '../../hooks/useVoice';
import { EYE_LEVEL_SESSION, HOLD_SEC } from '../../rules/eyeLevel';
import ManualPractice from './components/ManualPractice';
import SensedHold from './components/SensedHold';
import { useHold } from './useHold';

const EyeLevel = () => {
  const { hasSensor, ...hold } = useHold();
  const voice = useVoice();
  const isFinished = hold.secondsLeft === 0;
  const session = useSession(EYE_LEVEL_SESSION, {
    progress: HOLD_SEC - hold.secondsLeft,
    isFinished,
  });

  usePulse(isFinished ? 1 : 0);

  return (
    <Page header={<ScreenHeader title={titles.eyeLevel} />}>
      {hasSensor ? (
        <SensedHold {...hold} voice={voice} />
      ) : (
        <ManualPractice voice={voice} />
      )}
      {session.isUnsaved && <UnsavedSessionDialog onRetry={session.save} />}
    </Page>
  );
};

export default EyeLevel;

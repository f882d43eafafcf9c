import UnsavedSessionDialog from '../../components/care/UnsavedSessionDialog';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { icons } from '../../constants/icons';
import { common, titles } from '../../constants/wording/common';
import { usePulse } from '../../hooks/usePulse';
import { useSession } from '../../hooks/useSession';
import { EYE_LEVEL_SESSION } from '../../rules/eyeLevel';
import ManualPractice from './components/ManualPractice';
import SensedHold from './components/SensedHold';
import { useHold } from './useHold';

const EyeLevel = () => {
  const { hasSensor, resume, ...hold } = useHold();
  const isFinished = hold.secondsLeft === 0;
  const session = useSession(EYE_LEVEL_SESSION, isFinished);

  usePulse(isFinished ? 1 : 0);

  const footer = hasSensor && hold.isPaused && (
    <Button label={common.resume} icon={icons.play} onPress={resume} />
  );

  return (
    <Screen header={<ScreenHeader title={titles.eyeLevel} />} footer={footer}>
      {hasSensor ? <SensedHold {...hold} /> : <ManualPractice />}
      {session.isUnsaved && <UnsavedSessionDialog onRetry={session.save} />}
    </Screen>
  );
};

export default EyeLevel;

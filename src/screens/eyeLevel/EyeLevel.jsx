import UnsavedCareDialog from '../../components/care/UnsavedCareDialog';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { titles } from '../../constants/wording/common';
import { useCare } from '../../hooks/useCare';
import { usePulse } from '../../hooks/usePulse';
import { EYE_LEVEL_ACTIVITY } from '../../rules/eyeLevel';
import ManualPractice from './components/ManualPractice';
import SensedHold from './components/SensedHold';
import { useHold } from './useHold';

const EyeLevel = () => {
  const { hasSensor, ...hold } = useHold();
  const isFinished = hold.secondsLeft === 0;
  const care = useCare(EYE_LEVEL_ACTIVITY, isFinished);

  usePulse(isFinished ? 1 : 0);

  return (
    <Screen header={<ScreenHeader title={titles.eyeLevel} />}>
      {hasSensor ? <SensedHold {...hold} /> : <ManualPractice />}
      {care.isUnsaved && <UnsavedCareDialog onRetry={care.save} />}
    </Screen>
  );
};

export default EyeLevel;

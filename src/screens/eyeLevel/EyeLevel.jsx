import { useCare } from '../../components/hooks/useCare';
import { usePulse } from '../../components/hooks/usePulse';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import UnsavedCareDialog from '../../components/UnsavedCareDialog';
import { titles } from '../../constants/wording/common';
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

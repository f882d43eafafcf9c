import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Labelled from '../../../components/ui/Labelled';
import Meter from '../../../components/ui/Meter';
import { useCompactVariant } from '../../../components/ui/textVariants';
import { player } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import { clamp } from '../../../utils/numbers';

/** How far the routine has come, in steps and in time. */
const Progress = ({ steps, position, playback: { elapsedMs, totalMs } }) => {
  const variant = useCompactVariant('caption', 'tiny');
  const number = position.index + 1;
  const stepsDone =
    number - position.leftMs / 1000 / steps[position.index].durationSec;
  const secondsLeft = Math.ceil((totalMs - Math.max(0, elapsedMs)) / 1000);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Labelled
        label={player.stepLabel(number, steps.length)}
        className="min-w-28 grow flex-row items-center gap-0.5"
      >
        <AppText variant={variant} tone="inkSoft" className="pr-1.5">
          {common.fraction(number, steps.length)}
        </AppText>
        {steps.map((step, index) => (
          <Meter
            key={index}
            share={clamp(stepsDone - index, 0, 1)}
            className="flex-1"
          />
        ))}
      </Labelled>
      <AppText variant={variant} tone="inkSoft">
        {player.timeLeft(secondsLeft)}
      </AppText>
    </View>
  );
};

export default Progress;

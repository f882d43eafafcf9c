import { View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Labelled from '../../../components/ui/Labelled';
import Meter from '../../../components/ui/Meter';
import Phrases from '../../../components/ui/Phrases';
import { icons } from '../../../constants/icons';
import { player } from '../../../constants/wording/care';
import { common } from '../../../constants/wording/common';
import { useIsTextLarge } from '../../../context/theme';
import { clamp } from '../../../utils/numbers';

const PlayerHeader = ({ routine: { title, steps }, position, onStop }) => {
  const variant = useIsTextLarge() ? 'tiny' : 'heading';
  const number = position.index + 1;
  const stepsDone =
    number - position.leftMs / 1000 / steps[position.index].durationSec;

  return (
    <View className="gap-1 px-5 pb-1 pt-2">
      <View className="flex-row items-center gap-2">
        <Phrases role="heading" variant={variant} className="flex-1">
          {title}
        </Phrases>
        <Card
          isUrgent
          label={common.stop}
          className="flex-row items-center gap-2 px-4"
          onPress={onStop}
        >
          <Icon icon={icons.stop} tone="inkSoft" size={14} />
          <AppText variant="strong">{common.stop}</AppText>
        </Card>
      </View>
      <Labelled
        label={player.stepLabel(number, steps.length)}
        className="flex-row items-center gap-1"
      >
        {steps.map((step, index) => (
          <Meter
            key={index}
            share={clamp(stepsDone - index, 0, 1)}
            className="flex-1"
          />
        ))}
        <AppText variant="caption" tone="inkSoft" className="pl-2">
          {common.fraction(number, steps.length)}
        </AppText>
      </Labelled>
    </View>
  );
};

export default PlayerHeader;

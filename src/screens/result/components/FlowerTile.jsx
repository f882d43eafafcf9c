import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import AppText from '../../../components/ui/AppText';
import Labelled from '../../../components/ui/Labelled';
import { result } from '../../../constants/wording/care';
import { flowerById } from '../../../content/flowers';
import Picture from '../../../drawing/Picture';
import { BLOOM_BOX, bloomShapes } from '../../../scenery/flowers';
import { mix } from '../../../utils/numbers';
import { useReveal } from '../useReveal';

const EASING = Easing.out(Easing.back(2));

/** The flower that the day has planted, opening. */
const FlowerTile = ({ id, number, isNew }) => {
  const { name } = flowerById(id);
  const detail = isNew ? result.newFlower : result.flower(number);
  const openness = useReveal(600, 1100, EASING);
  const opening = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${mix(-70, 0, openness.value)}deg` },
      { scale: mix(0.3, 1, openness.value) },
    ],
  }));
  return (
    <Labelled
      label={`${name} ${detail}`}
      className="grow flex-row items-center justify-center gap-1.5 rounded-control bg-petal-tint px-1.5 py-2"
    >
      <Animated.View style={opening}>
        <Picture shapes={bloomShapes(id)} box={BLOOM_BOX} size={42} />
      </Animated.View>
      <View>
        <AppText variant="label" tone="petal">
          {name}
        </AppText>
        <AppText variant="tiny" tone="inkSoft">
          {detail}
        </AppText>
      </View>
    </Labelled>
  );
};

export default FlowerTile;

import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { gardenBox } from '../../../character/framing';
import Mebumaru from '../../../character/Mebumaru';
import { CHEERING, RESTING } from '../../../character/motion/stances';
import Land from '../../../components/scene/Land';
import SkyHero from '../../../components/scene/SkyHero';
import Touchable from '../../../components/ui/Touchable';
import { home } from '../../../constants/wording/care';
import { keepsakesUpTo } from '../../../content/keepsakes';
import { useSelected } from '../../../context/AppContext';
import { useScheme } from '../../../context/theme';
import { useIsLive } from '../../../hooks/useIsLive';
import { useLook } from '../../../hooks/useLook';
import { gardenShapes } from '../../../scenery/garden';
import { useSpeech } from '../useSpeech';
import SpeechBubble from './SpeechBubble';
import TopBar from './TopBar';

const Garden = () => {
  const look = useLook();
  const scheme = useScheme();
  const { width } = useWindowDimensions();
  const isLive = useIsLive();
  const level = useSelected(state => state.records.progress.level);
  const careDays = useSelected(state => state.records.tallies.careDays);
  const [line, sayNext] = useSpeech();
  const cheer = useSharedValue(0);
  const scenery = useMemo(
    () => gardenShapes(careDays, keepsakesUpTo(level), scheme),
    [careDays, level, scheme],
  );

  const box = gardenBox(look.stage);

  const handleTap = () => {
    cheer.value = withSequence(
      withTiming(1, { duration: 450 }),
      withDelay(900, withTiming(0, { duration: 800 })),
    );
    sayNext();
  };

  return (
    <SkyHero stage={look.stage}>
      <TopBar />
      <SpeechBubble>{line}</SpeechBubble>
      <View
        className="min-h-40 grow-[999] items-center"
        style={{ maxHeight: (width * box[3]) / box[2] }}
      >
        <Land stage={look.stage} box={box} scenery={scenery}>
          <Mebumaru
            {...look}
            pose={RESTING[look.stage]}
            toward={CHEERING}
            share={cheer}
            isLive={isLive}
          />
        </Land>
        <Touchable
          label={home.talk}
          className="mb-8 w-1/2 grow"
          onPress={handleTap}
        />
      </View>
    </SkyHero>
  );
};

export default Garden;

import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { gardenBox } from '../../../character/framing';
import Land from '../../../components/scene/Land';
import Mebumaru from '../../../components/scene/Mebumaru';
import SkyHero from '../../../components/scene/SkyHero';
import AppText from '../../../components/ui/AppText';
import Phrases from '../../../components/ui/Phrases';
import Touchable from '../../../components/ui/Touchable';
import { home } from '../../../constants/wording/care';
import { useSelectedSoon } from '../../../context/AppContext';
import { useIsTextLarge, useWindow } from '../../../context/display';
import { useAmbience } from '../../../hooks/useAmbience';
import { useLook } from '../../../hooks/useLook';
import {
  selectIsDoneToday,
  selectVisitorToday,
} from '../../../store/selectors';
import { useGardenShapes } from '../useGardenShapes';
import { usePastimes } from '../usePastimes';
import { useSpeech } from '../useSpeech';
import Offer from './Offer';
import SpeechBubble from './SpeechBubble';
import TopBar from './TopBar';
import Visitor from './Visitor';

const HOP = { duration: 700 };
const LEAST_HEIGHT = 144;

const Garden = () => {
  const { stage, outfit } = useLook();
  const { width, height } = useWindow();
  const isTextLarge = useIsTextLarge();
  const ambience = useAmbience();
  const isDone = useSelectedSoon(selectIsDoneToday);
  const visit = useSelectedSoon(selectVisitorToday);
  const careDays = useSelectedSoon(state => state.records.tallies.careDays);
  const scenery = useGardenShapes(careDays, ambience);
  const speech = useSpeech({ ...ambience, stage, isDone, visit });
  const [poses, delight] = usePastimes(
    stage,
    isDone,
    ambience.hour === 'night',
  );
  const hop = useSharedValue(0);

  const box = gardenBox(stage);
  // With large text Home scrolls anyway, so the garden need not give up its room.
  const minHeight = Math.max(LEAST_HEIGHT, isTextLarge ? 0.3 * height : 0);

  const handleTalk = () => {
    delight();
    speech.sayNext();
  };

  const handleGreet = () => {
    hop.value = 0;
    hop.value = withTiming(1, HOP);
    speech.sayReply();
  };

  return (
    <SkyHero stage={stage} isLit={isDone}>
      <TopBar />
      <SpeechBubble>
        {speech.isOffering ? (
          <Offer onAccepted={speech.answerOffer} />
        ) : (
          <Phrases isCentered>{speech.line}</Phrases>
        )}
      </SpeechBubble>
      <View
        className="grow-[999] items-center"
        style={{ minHeight, maxHeight: (width * box[3]) / box[2] }}
      >
        <Land stage={stage} box={box} scenery={scenery} isLit={isDone}>
          <Mebumaru stage={stage} outfit={outfit} {...poses} />
          {visit && <Visitor {...visit} hop={hop} />}
        </Land>
        <Touchable
          label={home.talk}
          className="w-1/3 grow"
          onPress={handleTalk}
        />
        {visit && (
          <Touchable
            label={home.greet(visit.visitor.name)}
            className="absolute bottom-8 right-0 h-1/3 w-1/3"
            onPress={handleGreet}
          />
        )}
        <View
          className={`mx-2 mb-1 rounded-full bg-card px-2.5 ${
            isTextLarge ? 'self-start' : 'py-0.5'
          }`}
        >
          <AppText variant="tiny">{home.flowers(careDays)}</AppText>
        </View>
      </View>
    </SkyHero>
  );
};

export default Garden;

import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { celebrationBox } from '../../../character/framing';
import { cheers } from '../../../character/motion/cheers';
import { RESTING } from '../../../character/motion/stances';
import Land from '../../../components/scene/Land';
import Mebumaru from '../../../components/scene/Mebumaru';
import SkyHero from '../../../components/scene/SkyHero';
import Phrases from '../../../components/ui/Phrases';
import { result } from '../../../constants/wording/care';
import { useSelected } from '../../../context/AppContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLook } from '../../../hooks/useLook';
import { stageAt } from '../../../rules/growth';
import { inTurn } from '../../../utils/lists';
import { useReveal } from '../useReveal';
import Burst from './Burst';

const EASING = Easing.inOut(Easing.quad);

const OCCASIONS = {
  care: { cheerAtMs: 150, confetti: 12, glow: 0 },
  level: { title: result.levelUp, cheerAtMs: 500, confetti: 24, glow: 0.82 },
  stage: {
    title: result.grown,
    cheerAtMs: 1400,
    confetti: 36,
    glow: 1,
    hasVeil: true,
  },
};

const occasionOf = (levelBefore, level) => {
  if (stageAt(level) > stageAt(levelBefore)) {
    return OCCASIONS.stage;
  }
  return level > levelBefore ? OCCASIONS.level : OCCASIONS.care;
};

const Celebration = ({ levelBefore, level }) => {
  const { stage: newStage, outfit } = useLook();
  const [stage, setStage] = useState(
    stageAt(useReducedMotion() ? level : levelBefore),
  );
  const occasion = occasionOf(levelBefore, level);
  const turn = useSelected(state => state.records.tallies.careDays) - 1;
  const title = occasion.title ?? inTurn(result.praises, turn);
  const cheer = useReveal(occasion.cheerAtMs, 700, EASING);

  // めぶまる and the sky change while the burst's veil of light hides them.
  useEffect(() => {
    const timer = setTimeout(setStage, occasion.cheerAtMs, newStage);
    return () => clearTimeout(timer);
  }, [newStage, occasion]);

  useAnnouncement(title);

  return (
    <SkyHero stage={stage}>
      <Phrases isCentered role="heading" variant="title" className="px-5 pt-4">
        {title}
      </Phrases>
      <View className="min-h-28 grow">
        <Land stage={stage} box={celebrationBox(newStage)}>
          <Burst occasion={occasion}>
            <Mebumaru
              stage={stage}
              outfit={outfit}
              pose={RESTING[stage]}
              toward={inTurn(Object.values(cheers), turn)}
              share={cheer}
            />
          </Burst>
        </Land>
      </View>
    </SkyHero>
  );
};

export default Celebration;

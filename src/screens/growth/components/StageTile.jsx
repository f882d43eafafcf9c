import { View } from 'react-native';
import { portraitBox } from '../../../character/framing';
import { RESTING } from '../../../character/motion/stances';
import { figureShapes } from '../../../character/stills';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Gradient from '../../../components/ui/Gradient';
import { growth } from '../../../constants/wording/collection';
import { useScheme } from '../../../context/display';
import Picture from '../../../drawing/Picture';
import { useLook } from '../../../hooks/useLook';
import { firstLevelOf, STAGE_COUNT } from '../../../rules/growth';
import { bareLandShapes } from '../../../scenery/land';
import { skyGradient } from '../../../scenery/sky';

const StageTile = ({ stage }) => {
  const look = useLook();
  const scheme = useScheme();
  const isCurrent = stage === look.stage;
  const outfit = isCurrent ? look.outfit : { color: look.outfit.color };
  return (
    <Card
      accessible
      className={`grow items-center overflow-hidden border-2 pb-2 ${
        isCurrent ? 'border-leaf-bright' : 'border-card'
      }`}
    >
      <View className="mb-1 h-32 self-stretch">
        <Gradient colors={skyGradient(stage, scheme)} />
        <Picture
          shapes={[
            ...bareLandShapes(stage, scheme),
            ...figureShapes(RESTING[stage], stage, outfit),
          ]}
          box={portraitBox(STAGE_COUNT - 1)}
        />
      </View>
      <AppText variant="label">{growth.stages[stage]}</AppText>
      <AppText variant="tiny" tone={isCurrent ? 'leaf' : 'inkSoft'}>
        {isCurrent ? growth.current : growth.fromLevel(firstLevelOf(stage))}
      </AppText>
    </Card>
  );
};

export default StageTile;

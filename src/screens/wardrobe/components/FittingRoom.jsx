import { useWindowDimensions, View } from 'react-native';
import { sceneBox } from '../../../character/framing';
import Mebumaru from '../../../character/Mebumaru';
import { UPRIGHT } from '../../../character/motion/stances';
import Scene from '../../../components/scene/Scene';
import { useSelected } from '../../../context/AppContext';
import { useIsLive } from '../../../hooks/useIsLive';
import { selectStage } from '../../../store/selectors';

const FittingRoom = ({ outfit, isCovered }) => {
  const stage = useSelected(selectStage);
  const isLive = useIsLive() && !isCovered;
  const { height } = useWindowDimensions();
  return (
    <View style={{ height: height * 0.27 }}>
      <Scene stage={stage} box={sceneBox(stage)} className="grow">
        <Mebumaru
          stage={stage}
          outfit={outfit}
          pose={UPRIGHT}
          isLive={isLive}
        />
      </Scene>
    </View>
  );
};

export default FittingRoom;

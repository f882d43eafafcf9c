import { useWindowDimensions, View } from 'react-native';
import { sceneBox } from '../../../character/framing';
import Mebumaru from '../../../character/Mebumaru';
import { UPRIGHT } from '../../../character/motion/stances';
import Scene from '../../../components/scene/Scene';
import { useSelected } from '../../../context/AppContext';
import { useIsLive } from '../../../hooks/useIsLive';
import { selectStage } from '../../../store/selectors';

export const useFittingRoomHeight = () => useWindowDimensions().height * 0.27;

const FittingRoom = ({ outfit, isCovered }) => {
  const stage = useSelected(selectStage);
  const isLive = useIsLive() && !isCovered;
  const height = useFittingRoomHeight();
  return (
    <View style={{ height }}>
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

import { StyleSheet, View } from 'react-native';
import { sceneBox } from '../../../character/framing';
import { UPRIGHT } from '../../../character/motion/stances';
import { useWindow } from '../../../context/display';
import Mebumaru from '../../../components/scene/Mebumaru';
import Picture from '../../../drawing/Picture';
import Viewport from '../../../drawing/Viewport';
import { useLook } from '../../../hooks/useLook';
import { fittingRoomShapes, WALL_COLOR } from '../../../scenery/fittingRoom';

export const useFittingRoomHeight = () => useWindow().height * 0.27;

const FittingRoom = ({ isCovered, className }) => {
  const { stage, outfit } = useLook();
  const box = sceneBox(stage);
  return (
    <View
      className={`overflow-hidden rounded-dialog ${className}`}
      style={{ height: useFittingRoomHeight(), backgroundColor: WALL_COLOR }}
    >
      <Picture
        shapes={fittingRoomShapes}
        box={box}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      />
      <Viewport box={box}>
        <Mebumaru
          stage={stage}
          outfit={outfit}
          pose={UPRIGHT}
          isCovered={isCovered}
        />
      </Viewport>
    </View>
  );
};

export default FittingRoom;

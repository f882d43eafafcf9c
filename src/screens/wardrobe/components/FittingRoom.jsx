import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sceneBox } from '../../../character/framing';
import Mebumaru from '../../../character/Mebumaru';
import { UPRIGHT } from '../../../character/motion/stances';
import Picture from '../../../drawing/Picture';
import Viewport from '../../../drawing/Viewport';
import { useIsLive } from '../../../hooks/useIsLive';
import { useLook } from '../../../hooks/useLook';
import { fittingRoomShapes, WALL_COLOR } from '../../../scenery/fittingRoom';

export const useFittingRoomHeight = () => useWindowDimensions().height * 0.27;

const FittingRoom = ({ isCovered, className }) => {
  const { stage, outfit } = useLook();
  const isLive = useIsLive() && !isCovered;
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
          isLive={isLive}
        />
      </Viewport>
    </View>
  );
};

export default FittingRoom;

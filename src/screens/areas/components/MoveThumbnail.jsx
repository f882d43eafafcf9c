import { memo } from 'react';
import { View } from 'react-native';
import { choreograph } from '../../../character/motion/choreography';
import { actShapes } from '../../../character/stills';
import Picture from '../../../drawing/Picture';
import { useLook } from '../../../hooks/useLook';

/** A still of the first move of `routine`. */
const MoveThumbnail = ({ routine, className }) => {
  const { stage, outfit } = useLook();
  const [act] = choreograph(
    { ...routine, steps: routine.steps.slice(0, 1) },
    stage,
  );
  return (
    <View className={`overflow-hidden rounded-control ${className}`}>
      <Picture
        shapes={actShapes(act, stage, outfit)}
        box={act.shot.box}
        preserveAspectRatio="xMidYMax meet"
        size={104}
      />
    </View>
  );
};

export default memo(MoveThumbnail);

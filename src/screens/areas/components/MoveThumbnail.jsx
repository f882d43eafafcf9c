import { memo } from 'react';
import { View } from 'react-native';
import { thumbnailBox } from '../../../character/framing';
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
    <View className={`rounded-control p-1 ${className}`}>
      <Picture
        shapes={actShapes(act, stage, outfit)}
        box={thumbnailBox(stage)}
        size={96}
      />
    </View>
  );
};

export default memo(MoveThumbnail);

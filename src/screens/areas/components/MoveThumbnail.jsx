import { memo } from 'react';
import { View } from 'react-native';
import { routineStill } from '../../../character/stills';
import Picture from '../../../drawing/Picture';
import { useLook } from '../../../hooks/useLook';

/** A still of the first move of `routine`. */
const MoveThumbnail = ({ routine, className }) => {
  const { stage, outfit } = useLook();
  return (
    <View className={`overflow-hidden rounded-control ${className}`}>
      <Picture
        {...routineStill(routine, stage, outfit)}
        preserveAspectRatio="xMidYMax meet"
        size={104}
      />
    </View>
  );
};

export default memo(MoveThumbnail);

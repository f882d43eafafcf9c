import { memo } from 'react';
import { View } from 'react-native';
import { routineStill } from '../../../character/thumbnails';
import Picture from '../../../drawing/Picture';
import { useLook } from '../../../hooks/useLook';

/** A still of the first move of `routine`. */
const MoveThumbnail = ({ routine, className }) => {
  const { outfit } = useLook();
  return (
    <View className={`overflow-hidden rounded-control ${className}`}>
      <Picture
        {...routineStill(routine, outfit)}
        preserveAspectRatio="xMidYMax meet"
        size={104}
      />
    </View>
  );
};

export default memo(MoveThumbnail);

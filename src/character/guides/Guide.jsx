import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Cel from '../../drawing/Cel';
import Mover from '../../drawing/Mover';
import { driftLeftAt, opacityAt, placeOf } from './showing';

const Guide = ({ guide: { shapes, box, timing }, seconds }) => {
  const opacity = useDerivedValue(() => opacityAt(timing, seconds.value));
  const driftLeft = useDerivedValue(() => driftLeftAt(timing, seconds.value));
  const matrix = useDerivedValue(() => placeOf(timing, driftLeft.value));
  return (
    <Mover matrix={matrix} opacity={opacity}>
      <Cel box={box} shapes={shapes} />
    </Mover>
  );
};

export default memo(Guide);

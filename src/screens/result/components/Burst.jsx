import { useDerivedValue } from 'react-native-reanimated';
import LiveShapes from '../../../drawing/LiveShapes';
import {
  BURST_SEC,
  burstAt,
  confettiLayers,
  haloLayers,
} from '../../../scenery/burst';
import { useReveal } from '../useReveal';

/** Light behind its children and confetti in front of them. */
const Burst = ({ occasion, children }) => {
  const cheerAtSec = occasion.cheerAtMs / 1000;
  const totalSec = cheerAtSec + BURST_SEC;
  const share = useReveal(0, totalSec * 1000);
  const geometry = useDerivedValue(() =>
    burstAt(share.value * totalSec - cheerAtSec, occasion),
  );
  return (
    <>
      <LiveShapes layers={haloLayers} geometry={geometry} />
      {children}
      <LiveShapes layers={confettiLayers} geometry={geometry} />
    </>
  );
};

export default Burst;

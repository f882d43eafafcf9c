import { useDerivedValue } from 'react-native-reanimated';
import Cel from '../../../drawing/Cel';
import LiveShapes from '../../../drawing/LiveShapes';
import Mover from '../../../drawing/Mover';
import { useParts } from '../../../drawing/useParts';
import {
  BURST_SEC,
  burstAt,
  CONFETTI_BOX,
  confettiLayers,
  halo,
  veil,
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
  const parts = useParts(geometry);
  return (
    <>
      {occasion.glow > 0 && (
        <Mover matrix={parts.halo}>
          <Cel {...halo} />
        </Mover>
      )}
      {children}
      <Cel box={CONFETTI_BOX}>
        <LiveShapes layers={confettiLayers} parts={parts} />
      </Cel>
      {occasion.hasVeil && (
        <Mover matrix={parts.veil}>
          <Cel {...veil} />
        </Mover>
      )}
    </>
  );
};

export default Burst;

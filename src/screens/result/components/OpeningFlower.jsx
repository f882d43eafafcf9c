import { Easing, useDerivedValue } from 'react-native-reanimated';
import Canvas from '../../../drawing/Canvas';
import LiveShapes from '../../../drawing/LiveShapes';
import { matrixAt } from '../../../drawing/matrices';
import { FLOWER_BOX, flowerHead, flowerStem } from '../../../scenery/garden';
import { mix } from '../../../utils/numbers';
import { useReveal } from '../useReveal';

const EASING = Easing.out(Easing.back(2));

const OpeningFlower = ({ number }) => {
  const openness = useReveal(600, 1100, EASING);
  const head = useDerivedValue(() => {
    const scale = mix(0.3, 1.15, openness.value);
    return matrixAt([0, 0], mix(-70, 0, openness.value), scale, scale);
  });
  return (
    <Canvas box={FLOWER_BOX} size={36}>
      <LiveShapes
        layers={[...flowerStem, { part: 'head', children: flowerHead(number) }]}
        parts={{ head }}
      />
    </Canvas>
  );
};

export default OpeningFlower;

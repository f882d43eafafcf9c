import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Cel from '../../../drawing/Cel';
import { matrixAt } from '../../../drawing/matrices';
import Mover from '../../../drawing/Mover';
import { VISITOR_PLACE } from '../../../scenery/garden';
import { VISITOR_BOX, visitorShapes } from '../../../scenery/visitors';

const HOP_HEIGHT = 12;

/** Today's visitor. It hops twice as the shared value `hop` runs from 0 to 1. */
const Visitor = ({ visitor, meeting, hop }) => {
  const matrix = useDerivedValue(() => {
    const { x, y, scale } = VISITOR_PLACE;
    const height = HOP_HEIGHT * Math.abs(Math.sin(2 * Math.PI * hop.value));
    return matrixAt([x, y - height], 0, scale, scale);
  });
  return (
    <Mover matrix={matrix}>
      <Cel box={VISITOR_BOX} shapes={visitorShapes(visitor.id, meeting)} />
    </Mover>
  );
};

export default memo(Visitor);

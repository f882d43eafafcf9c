import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Cel from '../drawing/Cel';
import LiveShapes from '../drawing/LiveShapes';
import Mover from '../drawing/Mover';
import { posed } from '../drawing/shapes';
import { useParts } from '../drawing/useParts';
import { HEAD_BOX, sproutBox } from './canvases';
import { bodyLayersOf, headLayersOf } from './layers';
import { blinkAt, breathAt, swayAt } from './motion/idle';
import { geometryOf } from './rig/geometry';
import { sprouts } from './sprouts';

/**
 * Draws the shared value `pose`, breathing and blinking as the shared value
 * `seconds` runs. The body and the head have a canvas each, and the rest of the
 * motion moves whole canvases. Any `steadyParts` are drawn once.
 */
const Figure = ({
  stage,
  outfit,
  pose,
  seconds,
  felt,
  bodyBox,
  floor,
  steadyParts,
}) => {
  const [bodyLayers, headLayers] = useMemo(
    () =>
      [bodyLayersOf(outfit), headLayersOf(outfit)].map(layers =>
        posed(layers, steadyParts ?? {}),
      ),
    [outfit, steadyParts],
  );
  const breath = useDerivedValue(() => breathAt(seconds.value));
  const sway = useDerivedValue(() => swayAt(seconds.value));
  const blink = useDerivedValue(() => blinkAt(seconds.value));
  const parts = useParts(
    useDerivedValue(() => {
      const lids = Math.max(pose.value.lids, blink.value);
      return geometryOf({ ...pose.value, lids }, stage, felt);
    }),
  );

  return (
    <>
      {floor && (
        <Mover matrix={parts.floor}>
          <Cel {...floor} />
        </Mover>
      )}
      <Mover matrix={breath}>
        <Cel box={bodyBox}>
          <LiveShapes layers={bodyLayers} parts={parts} />
        </Cel>
        <Mover matrix={parts.head}>
          <Cel box={HEAD_BOX}>
            <LiveShapes layers={headLayers} parts={parts} />
          </Cel>
          <Mover matrix={parts.sprout}>
            <Mover matrix={sway}>
              <Cel box={sproutBox(stage)} shapes={sprouts[stage].shapes} />
            </Mover>
          </Mover>
        </Mover>
      </Mover>
    </>
  );
};

export default memo(Figure);

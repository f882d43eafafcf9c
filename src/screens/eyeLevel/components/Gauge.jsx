import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Labelled from '../../../components/ui/Labelled';
import { inks } from '../../../constants/tokens';
import { eyeLevel } from '../../../constants/wording/care';
import { usePalette } from '../../../context/display';
import Canvas from '../../../drawing/Canvas';
import LiveShapes from '../../../drawing/LiveShapes';
import { matrixAt } from '../../../drawing/matrices';
import { circle, pointAround, roundedRect } from '../../../drawing/paths';
import { filled, placed, stroked } from '../../../drawing/shapes';
import { BAND } from '../../../rules/eyeLevel';
import { clamp } from '../../../utils/numbers';

const BOX = [-88, -88, 176, 98];
const RADIUS = 78;
const ARROW = [stroked('M0-12V-32M-7-25L0-33L7-25', inks.arrow, 5)];
const POINTERS = {
  low: [placed({ x: 44 }, ARROW)],
  inside: [],
  high: [placed({ x: 44, degrees: 180 }, ARROW)],
};

const rimAt = degrees => pointAround(0, 0, RADIUS, 90 - degrees).join(' ');

const rim = (from, to) =>
  `M${rimAt(from)}A${RADIUS} ${RADIUS} 0 0 0 ${rimAt(to)}`;

/** The phone seen from the side, standing up toward the green band. */
const Gauge = ({ pitch, hint }) => {
  const palette = usePalette();
  const needle = useDerivedValue(() =>
    matrixAt([0, 0], -clamp(pitch.value, 0, 180), 1, 1),
  );
  const layers = [
    stroked(rim(1, 179), palette.edge, 8),
    stroked(rim(BAND.low, BAND.high), palette.leafBright, 14),
    {
      part: 'needle',
      children: [
        filled(
          roundedRect(-6, -6, 72, 12, 5),
          hint === 'inside' ? palette.leaf : palette.inkSoft,
        ),
        filled(circle(0, 0, 2.5), palette.card),
        ...POINTERS[hint],
      ],
    },
  ];
  return (
    <Labelled role="img" label={eyeLevel.gauge} className="h-[68px] flex-1">
      <Canvas box={BOX}>
        <LiveShapes layers={layers} parts={{ needle }} />
      </Canvas>
    </Labelled>
  );
};

export default memo(Gauge);

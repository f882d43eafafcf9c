import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { Sharpness } from './Cel';
import { fitting, transformOf } from './matrices';
import Mover, { AT_ORIGIN } from './Mover';

const LIKELY_SIZE = 300;

const Following = ({ liveBox, width, height, children }) => {
  const size = useSharedValue([width, height]);
  const matrix = useDerivedValue(() => fitting(liveBox.value, ...size.value));

  // A size that the worklet captured would reach the view a frame late.
  useLayoutEffect(() => {
    size.value = [width, height];
  }, [height, size, width]);

  return <Mover matrix={matrix}>{children}</Mover>;
};

const Fitted = ({ box, liveBox, children, ...size }) => {
  const matrix = fitting(box, size.width, size.height);
  return (
    <Sharpness value={matrix[0]}>
      {liveBox ? (
        <Following liveBox={liveBox} {...size}>
          {children}
        </Following>
      ) : (
        <View style={[AT_ORIGIN, { transform: transformOf(matrix) }]}>
          {children}
        </View>
      )}
    </Sharpness>
  );
};

/**
 * Fills its parent, and shows the `box` of the cels inside it, standing on the
 * bottom edge. The shared value `liveBox` can bring the view to `box` gradually.
 * One that `isUnseen` draws without waiting for its size, and is measured as it comes into view.
 */
const Viewport = ({ isUnseen, ...props }) => {
  const ref = useRef(null);
  const unmeasured = isUnseen ? LIKELY_SIZE : 0;
  const [width, setWidth] = useState(unmeasured);
  const [height, setHeight] = useState(unmeasured);

  const measure = () => {
    const { offsetWidth, offsetHeight } = ref.current ?? {};
    // A screen that is out of view may have no size, and keeps its last.
    if (offsetWidth && offsetHeight) {
      setWidth(offsetWidth);
      setHeight(offsetHeight);
    }
  };

  // `onLayout` alone would come after the first paint.
  useLayoutEffect(measure, [isUnseen]);

  return (
    <View
      ref={ref}
      aria-hidden
      className="pointer-events-none absolute inset-0"
      onLayout={measure}
    >
      {width > 0 && <Fitted width={width} height={height} {...props} />}
    </View>
  );
};

export default Viewport;

import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Sharpness } from './Cel';
import { fitting } from './matrices';
import Mover from './Mover';

const Fitted = ({ width, height, box, liveBox, children }) => {
  const matrix = useDerivedValue(() =>
    fitting(liveBox ? liveBox.value : box, width, height),
  );
  return (
    <Sharpness value={fitting(box, width, height)[0]}>
      <Mover matrix={matrix}>{children}</Mover>
    </Sharpness>
  );
};

/**
 * Fills its parent, and shows the `box` of the cels inside it, standing on the
 * bottom edge. The shared value `liveBox` can bring the view to `box` gradually.
 */
const Viewport = props => {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const measure = () => {
    const { offsetWidth, offsetHeight } = ref.current ?? {};
    // A screen that another covers may have no size, and keeps its last.
    if (offsetWidth && offsetHeight) {
      setWidth(offsetWidth);
      setHeight(offsetHeight);
    }
  };

  // `onLayout` alone would come after the first paint.
  useLayoutEffect(measure, []);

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

import { useRef, useState } from 'react';
import { Pressable } from 'react-native';
import { IsLabelled } from './Labelled';
import { lastPressed } from './lastPressed';
import { roleProps } from './perPlatform';
import { useTap } from './tapGuard';

const PRESSED = { transform: [{ scale: 0.97 }] };

/**
 * Anything that can be pressed. `label` is its name for screen readers. One
 * that `isUrgent` works even while taps are held.
 */
const Touchable = ({
  label,
  role = 'button',
  'aria-checked': isChecked,
  className = '',
  style,
  isUrgent,
  onPress,
  ...props
}) => {
  const ref = useRef(null);
  const [isPressed, setIsPressed] = useState(false);

  const tap = useTap(() => {
    lastPressed.current = ref;
    onPress();
  }, isUrgent);

  const handlePressIn = () => {
    tap.onPressIn();
    setIsPressed(true);
  };

  return (
    <IsLabelled value>
      <Pressable
        ref={ref}
        {...roleProps(role, isChecked)}
        aria-label={label}
        className={`min-h-11 ${className}`}
        style={[style, isPressed && PRESSED]}
        onPress={tap.onPress}
        onPressIn={handlePressIn}
        onPressOut={() => setIsPressed(false)}
        {...props}
      />
    </IsLabelled>
  );
};

export default Touchable;

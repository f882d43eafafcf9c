import { useRef, useState } from 'react';
import { Pressable } from 'react-native';
import { IsLabelled } from './Labelled';
import { lastPressed } from './lastPressed';

const PRESSED = { transform: [{ scale: 0.97 }] };

/** Anything that can be pressed. `label` is its name for screen readers. */
const Touchable = ({
  label,
  role = 'button',
  className = '',
  style,
  onPress,
  ...props
}) => {
  const ref = useRef(null);
  const [isPressed, setIsPressed] = useState(false);

  const handlePress = () => {
    lastPressed.current = ref;
    onPress();
  };

  return (
    <IsLabelled value>
      <Pressable
        ref={ref}
        role={role}
        aria-label={label}
        className={`min-h-11 ${className}`}
        style={[style, isPressed && PRESSED]}
        onPress={handlePress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        {...props}
      />
    </IsLabelled>
  );
};

export default Touchable;

import { View } from 'react-native';
import { cardShadow } from './perPlatform';
import Touchable from './Touchable';

/** A raised surface. With `onPress` and `label` it is a button. */
const Card = ({ className, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      className={`rounded-card bg-card ${className}`}
      style={cardShadow}
      {...props}
    />
  );
};

export default Card;

import { Pressable } from 'react-native';
import { useTap } from './tapGuard';

const SHADE = { flex: 1, backgroundColor: 'black' };

/** Screen readers pass it by, since a dialog has a button that does the same. */
const Backdrop = ({ onPress }) => (
  <Pressable
    testID="backdrop"
    accessible={false}
    tabIndex={-1}
    style={SHADE}
    {...useTap(onPress)}
  />
);

export default Backdrop;

import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { IsPreloaded } from '../context/preloading';

/**
 * Wraps a screen that nothing ever covers, and that may be preloaded. Until it
 * is opened, it renders in slices that give way to any tap.
 */
const Preloadable = ({ children }) => {
  const isOpen = useIsFocused();
  const hasHadItsTurn = useDeferredValue(true, isOpen);
  return (
    <IsPreloaded value={!isOpen}>
      {(isOpen || hasHadItsTurn) && children}
    </IsPreloaded>
  );
};

export default Preloadable;

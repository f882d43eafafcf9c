import { useEffect } from 'react';
import { useDevice, useSelected } from '../context/AppContext';
import { selectSettings } from '../store/selectors';

/** One light pulse each time `count` goes up. */
export const usePulse = count => {
  const { haptics } = useDevice();
  const { hapticsOn } = useSelected(selectSettings);
  useEffect(() => {
    if (hapticsOn && count > 0) {
      haptics.pulse();
    }
  }, [count, haptics, hapticsOn]);
};

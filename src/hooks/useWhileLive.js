import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelected } from '../context/AppContext';

/**
 * Runs the memoised `effect` while the user can see this screen. Unlike
 * `useIsLive`, it renders nothing again while the next screen is opening.
 */
export const useWhileLive = effect => {
  const isForeground = useSelected(state => state.isForeground);
  useFocusEffect(
    useCallback(
      () => (isForeground ? effect() : undefined),
      [effect, isForeground],
    ),
  );
};

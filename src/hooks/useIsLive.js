import { useIsFocused } from '@react-navigation/native';
import { useSelected } from '../context/AppContext';

/** Whether the user can see this screen. Nothing runs on it otherwise. */
export const useIsLive = () => {
  const isForeground = useSelected(state => state.isForeground);
  return useIsFocused() && isForeground;
};

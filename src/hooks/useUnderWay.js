import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDevice } from '../context/AppContext';

const RECENT_MS = 10 * 60_000;

/**
 * Keeps a link from replacing this screen while its `progress`, which starts at
 * 0, has grown recently with no stop since, or while it has something to save.
 */
export const useUnderWay = ({ progress, isStopped, isUnsaved }) => {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const grewAtMs = useRef(-Infinity);

  // By the wall clock, since the monotonic one stands still while a phone sleeps.
  useEffect(() => {
    if (progress > 0) {
      grewAtMs.current = clock.now().epochMs;
    }
  }, [clock, progress]);

  useEffect(() => {
    if (isStopped) {
      grewAtMs.current = -Infinity;
    }
  }, [isStopped]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const idleMs = Math.abs(clock.now().epochMs - grewAtMs.current);
        const isByLink = event.data.action.type === 'RESET';
        if (isByLink && (isUnsaved || idleMs <= RECENT_MS)) {
          event.preventDefault();
        }
      }),
    [clock, isUnsaved, navigation],
  );
};

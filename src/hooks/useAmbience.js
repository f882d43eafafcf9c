import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useDevice, useSelected } from '../context/AppContext';
import { ambienceOn, hourAt, msUntilHourTurns } from '../rules/ambience';

/** The ambience of this moment. It is the same object until the hour turns. */
export const useAmbience = () => {
  const { clock } = useDevice();
  const today = useSelected(state => state.today);
  const isForeground = useSelected(state => state.isForeground);

  const subscribe = useCallback(
    onTurn => {
      let timer;
      const watch = () => {
        timer = setTimeout(watch, msUntilHourTurns(clock.now()));
        onTurn();
      };
      if (isForeground) {
        watch();
      }
      return () => clearTimeout(timer);
    },
    [clock, isForeground],
  );

  const hour = useSyncExternalStore(subscribe, () => hourAt(clock.now()));
  return useMemo(() => ambienceOn(today, hour), [today, hour]);
};

import { useEffect } from 'react';
import { useDevice } from '../context/AppContext';
import { useIsPreloaded } from '../context/preloading';

/** Speaks `text`, if any, whenever it changes. iOS has no live regions to do this. */
export const useAnnouncement = text => {
  const { screenReader } = useDevice();
  const isPreloaded = useIsPreloaded();
  useEffect(() => {
    if (text && !isPreloaded) {
      screenReader.announce(text);
    }
  }, [isPreloaded, screenReader, text]);
};

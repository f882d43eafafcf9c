import { useEffect } from 'react';
import { useDevice } from '../context/AppContext';

/** Speaks `text`, if any, whenever it changes. iOS has no live regions to do this. */
export const useAnnouncement = text => {
  const { screenReader } = useDevice();
  useEffect(() => {
    if (text) {
      screenReader.announce(text);
    }
  }, [screenReader, text]);
};

import { useCallback, useRef, useState } from 'react';
import { useDevice } from '../context/AppContext';

/** Shares the view given `cardRef` as a picture. */
export const useCardSharing = () => {
  const { sharing } = useDevice();
  const cardRef = useRef(null);
  const isBusy = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  const share = useCallback(async () => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    setHasFailed(false);
    await sharing.shareView(cardRef.current).catch(() => setHasFailed(true));
    isBusy.current = false;
  }, [sharing]);

  return { cardRef, share, hasFailed };
};

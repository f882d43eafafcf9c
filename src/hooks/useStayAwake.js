import { useEffect } from 'react';
import { useDevice } from '../context/AppContext';

export const useStayAwake = isWanted => {
  const { keepAwake } = useDevice();
  useEffect(
    () => (isWanted ? keepAwake.hold() : undefined),
    [isWanted, keepAwake],
  );
};

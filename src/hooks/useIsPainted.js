import { useDeferredValue } from 'react';

/** False for a component's first paint. Heavy parts wait for it to be true. */
export const useIsPainted = () => useDeferredValue(true, false);

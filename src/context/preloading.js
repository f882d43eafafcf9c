import { createContext, useContext } from 'react';

export const IsPreloaded = createContext(false);

/** Whether this screen has been rendered ahead of time, and nobody sees it yet. */
export const useIsPreloaded = () => useContext(IsPreloaded);

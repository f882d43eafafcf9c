import { createContext, useContext, useDeferredValue } from 'react';
import { useStore } from 'zustand';

/** Holds { device, store }: the phone's, the preview's or a test's. */
export const AppContext = createContext(null);

export const useDevice = () => useContext(AppContext).device;

export const useActions = () => useContext(AppContext).store.actions;

export const useSelected = selector =>
  useStore(useContext(AppContext).store, selector);

/** For a costly picture that may be out of view: whatever is in view renders first. */
export const useSelectedSoon = selector =>
  useDeferredValue(useSelected(selector));

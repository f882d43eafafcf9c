import { createContext, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { palettes } from '../constants/tokens';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The scheme of the nearest `Themed`, if there is one. */
export const LocalScheme = createContext(null);

export const usePalette = () => {
  const scheme = useScheme();
  return palettes[useContext(LocalScheme) ?? scheme];
};

/** Whether text is so large that rows should stack and grids lose columns. */
export const useIsTextLarge = () => useWindowDimensions().fontScale > 1.2;

/** Whether the window is better used in two columns. */
export const useIsWide = () => {
  const { width, height } = useWindowDimensions();
  return width > Math.max(height, 540);
};

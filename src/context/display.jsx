import { createContext, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { palettes } from '../constants/tokens';

const Window = createContext(null);
const Scheme = createContext(null);

/** The system's palette, or that of the nearest `Themed`. */
export const Palette = createContext(null);

/** Listens to the system once, in place of every text and icon. */
export const DisplayProvider = ({ children }) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Window value={useWindowDimensions()}>
      <Scheme value={scheme}>
        <Palette value={palettes[scheme]}>{children}</Palette>
      </Scheme>
    </Window>
  );
};

/** { width, height, fontScale } */
export const useWindow = () => useContext(Window);

export const useScheme = () => useContext(Scheme);

export const usePalette = () => useContext(Palette);

/** Whether text is so large that rows should stack and grids lose columns. */
export const useIsTextLarge = () => useWindow().fontScale > 1.2;

/** Whether the window is better used in two columns. */
export const useIsWide = () => {
  const { width, height } = useWindow();
  return width > Math.max(height, 540);
};

import { create } from 'zustand';

// The page's body is the phone's screen, whether or not it is framed.
const measure = () => ({
  width: document.body.clientWidth,
  height: document.body.clientHeight,
});

const useDimensions = create(() => ({ ...measure(), fontScale: 1 }));

window.addEventListener('resize', () => useDimensions.setState(measure()));

export const useWindowDimensions = () => useDimensions();

export const setTextScale = fontScale => {
  document.body.style.setProperty('--text-scale', fontScale);
  useDimensions.setState({ fontScale });
};

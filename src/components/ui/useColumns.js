import { useIsTextLarge } from '../../context/display';

/** How many columns a grid has at the user's text size. */
export const useColumns = (usual, withLargeText = Math.max(1, usual - 1)) =>
  useIsTextLarge() ? withLargeText : usual;

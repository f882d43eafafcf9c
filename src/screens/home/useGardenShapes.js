import { useMemo } from 'react';
import { keepsakesUpTo } from '../../content/keepsakes';
import { useSelected } from '../../context/AppContext';
import { gardenShapes } from '../../scenery/garden';
import { groundColors } from '../../scenery/land';
import { selectFlowersFound, selectRecentFlowers } from '../../store/selectors';

/** The user's flowers and keepsakes, in the green of the season. */
export const useGardenShapes = (careDays, ambience) => {
  const level = useSelected(state => state.records.progress.level);
  const recent = useSelected(selectRecentFlowers);
  const kinds = useSelected(selectFlowersFound);
  const leaves = groundColors(ambience).bed;
  return useMemo(
    () =>
      gardenShapes({
        careDays,
        recent,
        kinds,
        leaves,
        keepsakes: keepsakesUpTo(level),
      }),
    [careDays, kinds, leaves, level, recent],
  );
};

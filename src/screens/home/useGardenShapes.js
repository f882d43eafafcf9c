import { useMemo } from 'react';
import { keepsakesUpTo } from '../../content/keepsakes';
import { useSelectedSoon } from '../../context/AppContext';
import { gardenShapes } from '../../scenery/garden';
import { selectFlowersFound, selectRecentFlowers } from '../../store/selectors';

/** The user's flowers and keepsakes, as the season leaves them. */
export const useGardenShapes = (careDays, ambience) => {
  const level = useSelectedSoon(state => state.records.progress.level);
  const recent = useSelectedSoon(selectRecentFlowers);
  const kinds = useSelectedSoon(selectFlowersFound);
  return useMemo(
    () =>
      gardenShapes({
        careDays,
        recent,
        kinds,
        ambience,
        keepsakes: keepsakesUpTo(level),
      }),
    [ambience, careDays, kinds, level, recent],
  );
};

import { useSelected } from '../context/AppContext';
import { selectOutfit, selectStage } from '../store/selectors';

/** What every drawing of the user's own めぶまる needs. */
export const useLook = () => ({
  stage: useSelected(selectStage),
  outfit: useSelected(selectOutfit),
});

import { selectOutfit, selectStage } from '../store/selectors';
import { useSelected } from './AppContext';

/** What every drawing of the user's own めぶまる needs. */
export const useLook = () => ({
  stage: useSelected(selectStage),
  outfit: useSelected(selectOutfit),
});

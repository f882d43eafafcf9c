import { afterPurchase, afterToggle } from '../../rules/wardrobe';

export const wardrobeActions = ({ device, get, commit }) => ({
  purchase: item =>
    commit(afterPurchase(get().records, item, device.clock.now())),

  toggleWorn: item => commit(afterToggle(get().records, item)),
});

import { creatures } from './creatures';
import { gardenThings } from './gardenThings';
import { greenery } from './greenery';
import { skyThings } from './skyThings';
import { smallThings } from './smallThings';

export const MOTIF_BOX = [-27, -27, 54, 54];

/** The small pictures of keepsakes and medals, each drawn inside `MOTIF_BOX`. */
export const motifs = {
  ...creatures,
  ...gardenThings,
  ...greenery,
  ...skyThings,
  ...smallThings,
};

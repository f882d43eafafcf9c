import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { petalRing } from '../../drawing/plants';
import { outlined, stroked } from '../../drawing/shapes';

export const FLOWER_BOX = [-30, -58, 60, 60];
export const BLOOM_BOX = [-18, -18, 36, 36];

export const flowerColor = () => paints.pink;

export const bloomShapes = id => [
  outlined(petalRing(0, 0, 16), flowerColor(id), 1.4),
];

export const flowerShapes = id => [
  stroked('M0 0V-30', inks.stem, 2),
  outlined(petalRing(0, -38, 16), flowerColor(id), 1.4),
];

import { inks } from '../constants/tokens';
import { repainted } from '../drawing/shapes';
import covers from './covers.json';
import { skinOf } from './layers';

/** An area's picture, as `npm run art` posed it, in the user's colour. */
export const coverStill = (categoryId, outfit) => {
  const { shapes, box } = covers[categoryId];
  const dyed = paint => (paint === inks.cream ? skinOf(outfit) : paint);
  return { shapes: repainted(shapes, dyed), box };
};

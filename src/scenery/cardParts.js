import { inks } from '../constants/tokens';
import { roundedRect } from '../drawing/paths';
import { filled, star } from '../drawing/shapes';

/* What the pictures on all shared cards have in common. */

export const CARD_BOX = [0, 0, 360, 360];

/** Left blank for the card's words. */
export const plate = filled(roundedRect(14, 266, 332, 80, 20), inks.white);

/** Each spot is [x, y, radius]. */
export const sparkles = spots =>
  filled(spots.map(spot => star(...spot, 4)).join(''), inks.white);

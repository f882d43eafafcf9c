import { paints } from '../../drawing/paints';
import { solid } from '../../drawing/pen';

export const VISITOR_BOX = [-45, -84, 90, 90];

export const visitorShapes = () => [
  solid('M-20 0L-28-24L-12-12L0-30L10-12L28-24L20 0Z', paints.green),
];

import { findById } from '../utils/lists';
import flowerRows from './data/flowers.json';

/** Three for each month, from January to December. */
export const flowers = flowerRows;
export const flowerById = findById(flowers);

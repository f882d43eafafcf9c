import { findById } from '../utils/lists';
import itemRows from './data/items.json';

export const SLOTS = ['color', 'scarf', 'glasses'];

export const items = itemRows;
export const itemById = findById(items);

export const itemsIn = slot => items.filter(item => item.slot === slot);

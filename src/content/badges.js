import { findById } from '../utils/lists';
import badgeRows from './data/badges.json';

export const badges = badgeRows;
export const badgeById = findById(badges);

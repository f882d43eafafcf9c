import { inks } from '../constants/tokens';

/** The paint box for outfits, keepsakes and medals. */
export const paints = {
  red: '#E8645A',
  coral: '#F28B7B',
  orange: '#F8A95B',
  yellow: '#FFD45E',
  butter: '#FFEDB0',
  lime: '#BFE38A',
  green: inks.foliage,
  pine: '#3F9463',
  aqua: '#8FDCD6',
  sky: '#8CC4EE',
  blue: '#5B8FD6',
  navy: '#3F4C86',
  violet: '#BBA5EC',
  pink: '#FFB3C2',
  rose: '#E8799A',
  brown: '#9A6B45',
  sand: '#E9CFA3',
  stone: '#C5C8CE',
  slate: '#3B4658',
};

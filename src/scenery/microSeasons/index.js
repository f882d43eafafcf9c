import { inks } from '../../constants/tokens';
import { paints } from '../../drawing/paints';
import { roundedRect } from '../../drawing/paths';
import { line } from '../../drawing/pen';
import { filled, placed } from '../../drawing/shapes';
import { flowerShapes } from '../flowers';
import { motifs } from '../motifs';
import { visitorShapes } from '../visitors';
import { emblems } from './emblems';

export const MICRO_SEASON_BOX = [0, 0, 100, 100];

/** The part of the 短冊 that is left blank for the season's name. */
export const NAME_BOX = [68, 19, 26, 68];

const flower = id => [placed({ y: 26, scale: 0.92 }, flowerShapes(id))];

const visitor = id => [placed({ y: 24, scale: 0.62 }, visitorShapes(id, 1))];

const PICTURES = {
  1: () => motifs.breeze,
  2: () => flower('plum'),
  3: () => emblems.fish(paints.sky),
  4: emblems.rain,
  5: () => emblems.mist(paints.violet),
  6: () => motifs.seedling,
  7: emblems.openBurrow,
  8: () => flower('peach'),
  9: () => motifs.butterfly,
  10: () => visitor('sparrow'),
  11: () => motifs.sakura,
  12: emblems.thunder,
  13: () => visitor('swallow'),
  14: () => emblems.geese(paints.pink),
  15: emblems.rainbow,
  16: emblems.reeds,
  17: () => motifs.twinLeaves,
  18: emblems.peony,
  19: () => motifs.frog,
  20: emblems.worm,
  21: () => motifs.bambooShoot,
  22: emblems.silkworm,
  23: emblems.safflower,
  24: () => emblems.grain(paints.yellow),
  25: emblems.mantis,
  26: () => visitor('firefly'),
  27: () => emblems.fruit(paints.butter),
  28: () => motifs.sun,
  29: () => flower('iris'),
  30: () => motifs.teacup,
  31: () => motifs.windChime,
  32: () => flower('lotus'),
  33: () => emblems.feather(inks.wood),
  34: emblems.pods,
  35: () => motifs.tree,
  36: () => emblems.rain(paints.stone),
  37: () => motifs.pinwheel,
  38: () => emblems.song(paints.coral),
  39: () => emblems.mist(paints.pine),
  40: emblems.cotton,
  41: () => motifs.fuji,
  42: () => emblems.grain(paints.yellow, 45),
  43: () => motifs.dewdrop,
  44: () => emblems.feather(inks.white),
  45: () => [placed({ flipped: true }, visitor('swallow'))],
  46: () => motifs.partingCloud,
  47: emblems.shutBurrow,
  48: () => motifs.scarecrow,
  49: () => emblems.geese(paints.orange),
  50: () => flower('chrysanthemum'),
  51: () => emblems.song(paints.navy),
  52: () => emblems.frost(paints.sky),
  53: emblems.rain,
  54: emblems.maple,
  55: () => flower('sasanqua'),
  56: () => emblems.frost(paints.violet),
  57: () => flower('narcissus'),
  58: () => emblems.rainbow(paints.stone),
  59: () => motifs.breeze,
  60: () => emblems.fruit(paints.orange),
  61: emblems.snowCloud,
  62: emblems.bear,
  63: () => emblems.fish(paints.coral),
  64: () => motifs.seedling,
  65: () => visitor('deer'),
  66: () => emblems.grain(paints.lime),
  67: () => motifs.clover,
  68: emblems.spring,
  69: () => emblems.feather(paints.orange),
  70: emblems.butterbur,
  71: () => emblems.frost(paints.blue),
  72: emblems.egg,
};

// The dye at both ends of the paper, for each six seasons from 立春.
const DYES = [
  paints.rose,
  paints.pink,
  paints.lime,
  paints.green,
  paints.violet,
  paints.aqua,
  paints.yellow,
  paints.orange,
  paints.coral,
  paints.sand,
  paints.blue,
  paints.sky,
];

const DYED_ENDS = 'M68 7H94V15q-6 5-13 1t-13 2ZM68 97H94V88q-6 5-13 2t-13 1Z';

/** A season's small picture, beside a 短冊 on its thread. */
export const microSeasonShapes = id => {
  const paper = roundedRect(68, 7, 26, 90, 1.5);
  return [
    placed({ x: 33, y: 56, scale: 1.14 }, PICTURES[id]()),
    filled(paper, inks.white),
    filled(DYED_ENDS, DYES[Math.floor((id - 1) / 6)]),
    line(`${paper}M81 11V2`, inks.line, 1.6),
  ];
};

import { paints } from '../drawing/paints';
import { blob, circle } from '../drawing/paths';
import { outlined, placed, pointsAround } from '../drawing/shapes';
import { motifs } from './motifs';

export const MEDAL_BOX = [-56, -52, 112, 112];

const RIBBONS =
  'M-26 24L-36 54L-22 50L-14 58L-4 30ZM26 24L36 54L22 50L14 58L4 30Z';

const lobed = lobes => blob(pointsAround(0, 0, lobes * 2, 47, 42));

// Each kind of condition has its own rim, and each badge its own picture.
const rims = {
  totalSessions: {
    edge: lobed(14),
    rim: paints.yellow,
    face: '#FFFAEB',
    ribbon: paints.coral,
  },
  levelReached: {
    edge: lobed(8),
    rim: paints.green,
    face: '#F2FBEF',
    ribbon: paints.yellow,
  },
  eyeLevelCount: {
    edge: lobed(20),
    rim: paints.sky,
    face: '#F0F7FF',
    ribbon: paints.navy,
  },
  categoryTried: {
    edge: lobed(5),
    rim: paints.pink,
    face: '#FFF5F7',
    ribbon: paints.violet,
  },
};

export const medalShapes = badge => {
  const { edge, rim, face, ribbon } = rims[badge.conditionType];
  return [
    outlined(RIBBONS, ribbon, 2.4),
    outlined(edge, rim, 2.4),
    outlined(circle(0, 0, 34), face, 2),
    placed({ scale: 1.08 }, motifs[badge.motif]),
  ];
};

import { inks } from '../../constants/tokens';
import { ellipse } from '../../drawing/paths';
import { filled, placed } from '../../drawing/shapes';
import { gardenBirds } from './gardenBirds';
import { hillAnimals } from './hillAnimals';
import { insects } from './insects';
import { villageAnimals } from './villageAnimals';
import { waterside } from './waterside';

export const VISITOR_BOX = [-45, -84, 90, 90];

/*
 * `draw(by)` gives a visitor's shapes, where `by(shy, closer, friend)` picks what
 * belongs to the meeting. While shy it is moved by `peek`, behind its `hide`.
 */
const drawings = {
  ...villageAnimals,
  ...hillAnimals,
  ...gardenBirds,
  ...waterside,
  ...insects,
};

const PEEK = { y: -5, scale: 0.86, degrees: -9 };

/** A visitor on (0, 0), at meeting 0 (shy), 1 (closer) or 2 (a friend). */
export const visitorShapes = (id, meeting) => {
  const { draw, hide, peek } = drawings[id];
  const figure = draw((...choices) => choices[meeting]).flat(Infinity);
  return meeting === 0 && hide
    ? [placed({ ...PEEK, ...peek }, figure), hide()].flat()
    : [filled(ellipse(0, 0, 26, 4.5), inks.line, 0.16), ...figure];
};

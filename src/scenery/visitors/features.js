import { inks } from '../../constants/tokens';
import { ellipse } from '../../drawing/paths';
import { line, solid, specks } from '../../drawing/pen';
import { filled, outlined, placed } from '../../drawing/shapes';

const FINE = 1.7;

/** Eyes in the usual brown are lost on a dark coat. */
export const DEEP_INK = '#2B2024';

/** Stands for black, which would be lost against the night. */
export const CHARCOAL = '#6B7285';

export const isFriend = by => by(false, false, true);

export const fine = (d, color) => line(d, color, FINE);

/** A part too small for the full outline, such as a beak. */
export const small = (d, fill) => outlined(d, fill, FINE);

/** A shape with [d, fill] markings, which may run right up to its outline. */
export const marked = (d, fill, ...markings) => [
  filled(d, fill),
  ...markings.map(marking => filled(...marking)),
  line(d),
];

const mouths = {
  none: () => ({ shut: '', laughing: '' }),
  smile: (x, y) => ({
    shut: `M${x - 2.4} ${y + 4.5}q2.4 2.4 4.8 0`,
    laughing: '',
    open: `M${x - 3} ${y + 3.6}h6c0 6.4-6 6.4-6 0Z`,
  }),
  muzzle: (x, y) => {
    const nose = `M${x - 1.8} ${y + 3}h3.6l-1.8 1.8Zm1.8 1v2.4`;
    const lips = `${nose}m-4.6 1q3 2.4 4.6-1q1.6 3.4 4.6 1`;
    return {
      shut: lips,
      laughing: lips,
      open: `M${x - 3} ${y + 8.4}l3-1l3 1c0 6.6-6 6.6-6 0Z`,
    };
  },
};

/**
 * The face that all visitors share, with an eye `gap` to each side of (x, y).
 * A `gap` of 0 is a profile, and `chin` lowers the mouth. Eyes, nose and lips
 * are one stroke, since a picture costs by its number of paths.
 */
export const face = (
  by,
  { x = 0, y = 0, gap, mouth = 'none', chin = 0, ink },
) => {
  const sides = gap ? [-1, 1] : [1];
  const onEachSide = draw => sides.map(side => draw(x + side * gap, side));
  const isLaughing = isFriend(by);
  const { shut, laughing, open } = mouths[mouth](x, y + chin);

  const cheek = (eyeX, side) =>
    ellipse(eyeX + side * 3.6, y + 6, ...by([4, 2.8], [3.2, 2.1], [3.6, 2.4]));
  const eye = eyeX =>
    isLaughing
      ? `M${eyeX - 3} ${y + 1}q3-4.6 6 0q-3-3.8-6 0`
      : `${ellipse(eyeX, y, 1.5, 2.1)}m1.5-1v2`;

  const cheeks = filled(onEachSide(cheek).join(''), inks.blush);
  const lines = fine(
    onEachSide(eye).join('') + (isLaughing ? laughing : shut),
    ink,
  );
  return isLaughing
    ? [cheeks, open ? small(open, inks.mouth) : [], lines]
    : [
        cheeks,
        lines,
        specks(inks.white, 0.95, ...onEachSide(eyeX => [eyeX - 0.6, y - 1.1])),
      ];
};

/** Shapes, however nested, put somewhere else as one group. */
export const at = (place, ...shapes) => placed(place, shapes.flat(Infinity));

/** A gift, which only a friend has. */
export const bringing = (by, gift, place) =>
  isFriend(by) ? at(place, gift()) : [];

/** A small bird's wing from its shoulder at (x, y), which a friend waves. */
export const wing = (by, { x, y }, fill, ...markings) =>
  at(
    { x: x + by(0, 0, 4), y, degrees: by(10, 18, -46), scale: by(1, 1, 1.2) },
    solid('M0 0C2-10 18-6 25 3Q24 6 19 6Q18 10 13 9C7 13-2 8 0 0Z', fill),
    markings,
  );

/** Thin outlined strokes, such as legs or antlers. */
export const limbs = (d, fill) => [line(d, inks.line, 5.6), line(d, fill, 2.2)];

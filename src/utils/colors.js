import { mix } from './numbers';

/* A colour is '#RRGGBB'. */

export const channelsOf = color =>
  [1, 3, 5].map(at => parseInt(color.slice(at, at + 2), 16));

const combined = (one, other, combine) => {
  const others = channelsOf(other);
  const pairs = channelsOf(one).map((value, channel) =>
    Math.round(combine(value, others[channel])).toString(16).padStart(2, '0'),
  );
  return `#${pairs.join('').toUpperCase()}`;
};

export const blend = (from, to, share) =>
  combined(from, to, (one, other) => mix(one, other, share));

/** `color` as it looks under a `light`. White leaves it as it is. */
export const under = (light, color) =>
  combined(light, color, (one, other) => (one * other) / 255);

/* Half a drawing makes the whole. Every segment names its M, L, Q or C. */

export const POINT = /(-?[\d.]+) ?(-?[\d.]+)/g;
const POINTS_IN = { L: 1, Q: 2, C: 3 };

const mirrored = d => d.replace(POINT, (_, x, y) => ` ${-x} ${y}`);

/** A path and its mirror image, such as two ears. */
export const both = d => d + mirrored(d);

/** One closed outline, from a half that starts and ends where x is 0. */
export const whole = half => {
  const wayBack = mirrored(half).match(POINT).reverse().slice(1);
  const segments = half
    .match(/[LQC]/g)
    .reverse()
    .map(command => command + wayBack.splice(0, POINTS_IN[command]).join(' '));
  return `${half}${segments.join('')}Z`;
};

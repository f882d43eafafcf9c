/** A pose as one level of numbers, with names such as 'left.arm'. */
export const flat = ({ right, left, ...body }) => ({
  ...body,
  ...Object.fromEntries(
    Object.entries({ right, left }).flatMap(([side, limb]) =>
      Object.entries(limb).map(([name, value]) => [`${side}.${name}`, value]),
    ),
  ),
});

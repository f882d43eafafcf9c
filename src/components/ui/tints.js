/** The pale background that goes with each tone of text. */
export const TINTS = {
  leaf: 'bg-leaf-tint',
  coin: 'bg-coin-tint',
  petal: 'bg-petal-tint',
  water: 'bg-water-tint',
  dusk: 'bg-dusk-tint',
  danger: 'bg-danger-tint',
};

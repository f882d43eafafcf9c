/** Makes a look-up that gives the row with an id, or undefined. */
export const findById = rows => id => rows.find(row => row.id === id);

export const countBy = (rows, keyOf) => {
  const counts = {};
  for (const key of rows.map(keyOf)) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
};

export const toggled = (list, value) =>
  list.includes(value)
    ? list.filter(other => other !== value)
    : [...list, value];

/** Goes round `list` as `turn` counts up from 0. */
export const inTurn = (list, turn) => list[turn % list.length];

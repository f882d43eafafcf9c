/** Makes a look-up that gives the row with an id, or undefined. */
export const findById = rows => id => rows.find(row => row.id === id);

export const countBy = (rows, keyOf) => {
  const counts = {};
  for (const key of rows.map(keyOf)) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
};

/** A Map from each key to its rows, in their order. */
export const groupBy = (rows, keyOf) => {
  const groups = new Map(rows.map(row => [keyOf(row), []]));
  rows.forEach(row => groups.get(keyOf(row)).push(row));
  return groups;
};

export const isDistinct = values => new Set(values).size === values.length;

export const toggled = (list, value) =>
  list.includes(value)
    ? list.filter(other => other !== value)
    : [...list, value];

/** Goes round `list` as `turn` counts up from 0. */
export const inTurn = (list, turn) => list[turn % list.length];

/** Makes a look-up that gives the row with an id, or undefined. */
export const findById = rows => id => rows.find(row => row.id === id);

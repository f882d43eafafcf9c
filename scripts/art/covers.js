const { routineStill } = require('../../src/character/thumbnails');
const { categories, routineById } = require('../../src/content/routines');

const rounded = (key, value) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value;

/** Each area's picture, posed here so that ケアをえらぶ need not work it out. */
const coverFiles = () => {
  const covers = categories.map(({ id, coverRoutineId }) => [
    id,
    routineStill(routineById(coverRoutineId), {}),
  ]);
  const json = JSON.stringify(Object.fromEntries(covers), rounded);
  return [['src/character/covers.json', `${json}\n`]];
};

module.exports = { coverFiles };

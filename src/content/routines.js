import { weekdayOf } from '../utils/calendar';
import { findById } from '../utils/lists';
import categoryRows from './data/categories.json';
import routineRows from './data/routines.json';
import stepRows from './data/steps.json';

export const THOROUGH_ROUTINE_ID = 'thorough';

/** The five areas to choose from. The Home routines' `reset` is not one. */
export const categories = categoryRows;
export const categoryById = findById(categories);

export const steps = stepRows;
const stepById = findById(steps);

/** What a step becomes while the user is resting its move. */
export const quietStep = stepById('quiet-breath');

export const routines = routineRows.map(routine => ({
  ...routine,
  builtIn: true,
  steps: routine.steps.map(step => ({ ...stepById(step.id), ...step })),
}));
export const routineById = findById(routines);

/** 今日の1分 is another routine on each day of the week. */
export const dailyRoutineOn = date =>
  routines.find(routine => routine.weekday === weekdayOf(date));

export const routinesIn = categoryId =>
  routines.filter(routine => routine.category === categoryId);

/** The areas' routines that suit a place. Those made for it come first. */
export const routinesAt = place =>
  routines
    .filter(
      ({ category, places }) =>
        categoryById(category) && places.includes(place),
    )
    .sort(
      (one, other) => one.places.indexOf(place) - other.places.indexOf(place),
    );

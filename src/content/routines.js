import { findById } from '../utils/lists';
import categoryRows from './data/categories.json';
import routineRows from './data/routines.json';
import stepRows from './data/steps.json';

export const DAILY_ROUTINE_ID = 'daily-minute';
export const THOROUGH_ROUTINE_ID = 'thorough';

/** The five areas to choose from. The Home routines' `reset` is not one. */
export const categories = categoryRows;
export const categoryById = findById(categories);

export const steps = stepRows;
const stepById = findById(steps);

export const routines = routineRows.map(routine => ({
  ...routine,
  builtIn: true,
  steps: routine.steps.map(step => ({ ...stepById(step.id), ...step })),
}));
export const routineById = findById(routines);

export const routinesIn = categoryId =>
  routines.filter(routine => routine.category === categoryId);

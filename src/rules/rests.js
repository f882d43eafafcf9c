import { quietStep } from '../content/routines';

/** The routine with quiet breathing, for the same time, in place of each rested move. */
export const withRests = (routine, restedMoves) => ({
  ...routine,
  steps: routine.steps.map(step =>
    restedMoves.includes(step.animationKey)
      ? { ...quietStep, durationSec: step.durationSec }
      : step,
  ),
});

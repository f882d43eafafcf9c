import habit from './data/moves/habit.json';
import neck from './data/moves/neck.json';
import posture from './data/moves/posture.json';
import rest from './data/moves/rest.json';
import shoulders from './data/moves/shoulders.json';
import { steps } from './routines';

/** Each move by its `animationKey`. docs/architecture.md explains the fields. */
export const moves = { ...neck, ...shoulders, ...posture, ...rest, ...habit };

/** A move with two sides has a name. Any other goes by its cue. */
export const moveNameOf = key =>
  moves[key].name ?? steps.find(step => step.animationKey === key).cue;

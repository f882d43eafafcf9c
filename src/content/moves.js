import habit from './data/moves/habit.json';
import neck from './data/moves/neck.json';
import posture from './data/moves/posture.json';
import rest from './data/moves/rest.json';
import shoulders from './data/moves/shoulders.json';

/** Each move by its `animationKey`. docs/architecture.md explains the fields. */
export const moves = { ...neck, ...shoulders, ...posture, ...rest, ...habit };

import habit from './habit.json';
import neck from './neck.json';
import posture from './posture.json';
import rest from './rest.json';
import shoulders from './shoulders.json';

/** Each move by its `animationKey`. docs/architecture.md explains the fields. */
export const moves = { ...neck, ...shoulders, ...posture, ...rest, ...habit };

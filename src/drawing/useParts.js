import { useState } from 'react';
import { makeMutable, useAnimatedReaction } from 'react-native-reanimated';
import { isSamePart } from './matrices';

/**
 * Splits the shared value `geometry` into a shared value for each of its parts,
 * set only when that part changes. Writing a prop repaints its whole canvas.
 */
export const useParts = geometry => {
  const [parts] = useState(() =>
    Object.fromEntries(
      Object.entries(geometry.value).map(([name, value]) => [
        name,
        makeMutable(value),
      ]),
    ),
  );

  useAnimatedReaction(
    () => geometry.value,
    values => {
      for (const name in values) {
        if (!isSamePart(values[name], parts[name].value)) {
          parts[name].value = values[name];
        }
      }
    },
  );

  return parts;
};

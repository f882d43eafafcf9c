import { createContext } from 'react';
import { View } from 'react-native';

/** True inside anything whose label already speaks for its contents. */
export const IsLabelled = createContext(false);

/** A group that screen readers read as one thing, by its `label`. */
const Labelled = ({ label, ...props }) => (
  <IsLabelled value>
    <View accessible role="group" aria-label={label} {...props} />
  </IsLabelled>
);

export default Labelled;

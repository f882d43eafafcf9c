import { View } from 'react-native';

/** A group that screen readers read as one thing, by its `label`. */
const Labelled = ({ label, ...props }) => (
  <View accessible role="group" aria-label={label} {...props} />
);

export default Labelled;

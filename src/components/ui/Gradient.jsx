import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/** Fills its parent from top to bottom. It runs through interop, so holds no children. */
const Gradient = ({ colors }) => (
  <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
);

export default Gradient;

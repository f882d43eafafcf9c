import { View } from 'react-native';

const LinearGradient = ({ colors, style }) => (
  <View style={[style, { backgroundImage: `linear-gradient(${colors})` }]} />
);

export default LinearGradient;

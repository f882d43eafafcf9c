import { vars } from 'nativewind';
import { View } from 'react-native';
import { palettes, variablesOf } from '../../constants/tokens';
import { LocalScheme } from '../../context/theme';

/** A view whose text, cards and icons take the palette of `scheme`. */
const Themed = ({ scheme, className, children }) => (
  <View className={className} style={vars(variablesOf(palettes[scheme]))}>
    <LocalScheme value={scheme}>{children}</LocalScheme>
  </View>
);

export default Themed;

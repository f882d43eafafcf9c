import { vars } from 'nativewind';
import { View } from 'react-native';
import { palettes, variablesOf } from '../../constants/tokens';
import { Palette } from '../../context/display';

/** A view whose text, cards and icons take the palette of `scheme`. */
const Themed = ({ scheme, className, children }) => (
  <View className={className} style={vars(variablesOf(palettes[scheme]))}>
    <Palette value={palettes[scheme]}>{children}</Palette>
  </View>
);

export default Themed;

import { Text } from 'react-native';
import { fonts, palettes } from '../../constants/tokens';

/** Words that are part of a picture. No theme or text size changes them. */
const Lettering = ({ size, leading = 1.45, tone = 'ink', children }) => (
  <Text
    allowFontScaling={false}
    style={{
      color: palettes.light[tone],
      fontFamily: fonts.bold,
      fontSize: size,
      lineHeight: size * leading,
    }}
  >
    {children}
  </Text>
);

export default Lettering;

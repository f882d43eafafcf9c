import { View } from 'react-native';
import AppText from './AppText';

const Section = ({ title, children }) => (
  <View className="gap-2 pt-1">
    <AppText role="heading" variant="strong" tone="inkSoft">
      {title}
    </AppText>
    {children}
  </View>
);

export default Section;

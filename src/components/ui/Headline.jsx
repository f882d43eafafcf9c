import { View } from 'react-native';
import Phrases from './Phrases';
import { useCompactVariant } from './textVariants';

const Headline = ({ title, detail, style }) => (
  <View className="justify-center" style={style}>
    <Phrases isCentered variant="cue">
      {title}
    </Phrases>
    <Phrases
      isCentered
      variant={useCompactVariant('body', 'caption')}
      tone="inkSoft"
    >
      {detail}
    </Phrases>
  </View>
);

export default Headline;

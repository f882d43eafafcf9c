import { View } from 'react-native';
import { useIsTextLarge } from '../../context/display';
import Phrases from './Phrases';

const Headline = ({ title, detail, style }) => (
  <View className="justify-center" style={style}>
    <Phrases isCentered variant="cue">
      {title}
    </Phrases>
    <Phrases
      isCentered
      variant={useIsTextLarge() ? 'caption' : 'body'}
      tone="inkSoft"
    >
      {detail}
    </Phrases>
  </View>
);

export default Headline;

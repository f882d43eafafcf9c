import { View } from 'react-native';
import Phrases from './Phrases';

const Headline = ({ title, detail }) => (
  <View>
    <Phrases isCentered variant="cue">
      {title}
    </Phrases>
    <Phrases isCentered tone="inkSoft">
      {detail}
    </Phrases>
  </View>
);

export default Headline;

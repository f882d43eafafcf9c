import { View } from 'react-native';
import Phrases from './Phrases';

const Cue = ({ cue, advice }) => (
  <View>
    <Phrases isCentered variant="cue">
      {cue}
    </Phrases>
    <Phrases isCentered tone="inkSoft">
      {advice}
    </Phrases>
  </View>
);

export default Cue;

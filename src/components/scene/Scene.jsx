import { View } from 'react-native';
import Land from './Land';
import Sky from './Sky';

/** A framed view of sky and land. It takes whatever height is spare. */
const Scene = ({ className = 'min-h-44 grow', ...land }) => (
  <View className={`overflow-hidden rounded-dialog ${className}`}>
    <Sky isFramed stage={land.stage} />
    <Land {...land} />
  </View>
);

export default Scene;

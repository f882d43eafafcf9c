import { View } from 'react-native';
import Card from '../../../components/ui/Card';

const TAIL = { transform: [{ rotate: '45deg' }] };

const SpeechBubble = ({ children }) => (
  <View className="grow items-center justify-end px-5 pt-1">
    <Card className="max-w-full border border-edge px-4 py-2">{children}</Card>
    <View
      className="-mt-2 h-3.5 w-3.5 rounded-sm border-b border-r border-edge bg-card"
      style={TAIL}
    />
  </View>
);

export default SpeechBubble;

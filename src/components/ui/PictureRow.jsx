import { View } from 'react-native';
import Phrases from './Phrases';

const PictureRow = ({ picture, title, detail, children }) => (
  <View className="flex-row items-center gap-3">
    {picture}
    <View className="flex-1">
      <Phrases variant="strong">{title}</Phrases>
      <Phrases variant="caption" tone="inkSoft">
        {detail}
      </Phrases>
    </View>
    {children}
  </View>
);

export default PictureRow;

import { memo } from 'react';
import { View } from 'react-native';
import Phrases from '../../../components/ui/Phrases';

const UpNext = ({ heading, line, isCentered, className }) => (
  <View className={className}>
    <Phrases isCentered={isCentered} variant="caption" tone="inkSoft">
      {heading}
    </Phrases>
    <Phrases isCentered={isCentered} variant="label">
      {line}
    </Phrases>
  </View>
);

export default memo(UpNext);

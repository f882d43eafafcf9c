import { memo } from 'react';
import { View } from 'react-native';

/** A bar filled to `share`. Whatever holds it says the figure in words. */
const Meter = ({ share, className = '' }) => (
  <View className={`h-2 overflow-hidden rounded-full bg-edge ${className}`}>
    <View
      className="h-full rounded-full bg-leaf-bright"
      style={{ width: `${share * 100}%` }}
    />
  </View>
);

export default memo(Meter);

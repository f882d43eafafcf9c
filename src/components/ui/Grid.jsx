import { Children } from 'react';
import { View } from 'react-native';
import { useColumns } from './useColumns';

/**
 * A few tiles, which keep their state when the columns change. More than fit on
 * a screen belong in a `LongGrid`.
 */
const Grid = ({ columns, largeTextColumns, gap = 8, children }) => {
  const across = useColumns(columns, largeTextColumns);
  // A hair short of the row, or rounding could wrap its last cell.
  const cell = { width: `${99.99 / across}%`, padding: gap / 2 };
  return (
    <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
      {Children.map(children, tile => (
        <View style={cell}>{tile}</View>
      ))}
    </View>
  );
};

export default Grid;

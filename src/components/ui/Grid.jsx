import { Children } from 'react';
import { View } from 'react-native';
import { range } from '../../utils/numbers';
import { useColumns } from './useColumns';

/** A few tiles. More than fit on a screen belong in a `LongGrid`. */
const Grid = ({ columns, largeTextColumns, gap = 'gap-2', children }) => {
  const across = useColumns(columns, largeTextColumns);
  const cells = Children.toArray(children);
  return (
    <View className={gap}>
      {range(Math.ceil(cells.length / across)).map(row => (
        <View key={row} className={`flex-row ${gap}`}>
          {range(across).map(column => (
            <View key={column} className="flex-1">
              {cells[row * across + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

export default Grid;

import { Children } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../context/theme';
import { range } from '../utils/numbers';

const Grid = ({
  columns,
  largeTextColumns = columns - 1,
  gap = 'gap-2',
  children,
}) => {
  const across = useIsTextLarge() ? largeTextColumns : columns;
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

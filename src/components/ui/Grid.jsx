import { Children, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../../context/theme';
import { range } from '../../utils/numbers';

/** A long grid paints its `firstRows` at once, and the rest straight after. */
const Grid = ({
  columns,
  largeTextColumns = Math.max(1, columns - 1),
  firstRows = Infinity,
  gap = 'gap-2',
  children,
}) => {
  const across = useIsTextLarge() ? largeTextColumns : columns;
  const cells = Children.toArray(children);
  const rows = Math.ceil(cells.length / across);
  // Unlike useIsPainted, this renders only once when nothing is held back.
  const mostRows = useDeferredValue(Infinity, firstRows);
  return (
    <View className={gap}>
      {range(Math.min(rows, mostRows)).map(row => (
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

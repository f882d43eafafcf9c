import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { useWindow } from '../../context/display';
import { useColumns } from './useColumns';

const GAP = 8;
const HEADER_HEIGHT = 60;

// A list renders its rows again whenever it adds some.
const Cell = memo(({ item, renderTile, ...size }) => (
  <View className="p-1" style={size}>
    {renderTile(item)}
  </View>
));

/**
 * The scrolling part of a `Page`: its children, and then a tile for each of
 * `data`. The first render holds every row that can be in view, given that a
 * tile is at least `minTileHeight` tall and at least `minHeightAbove` lies
 * between the screen's header and the first row.
 */
const LongGrid = ({
  columns,
  minTileHeight,
  minHeightAbove = 0,
  renderTile,
  children,
  ...list
}) => {
  const across = useColumns(columns);
  const room = useWindow().height - HEADER_HEIGHT - minHeightAbove;
  const rowHeight = minTileHeight + GAP;
  return (
    <FlatList
      key={across}
      tabIndex={0}
      numColumns={across}
      initialNumToRender={Math.max(1, Math.ceil(room / rowHeight))}
      maxToRenderPerBatch={2}
      contentContainerClassName="px-4 pb-2"
      ListHeaderComponent={
        children ? <View className="gap-3 p-1 pb-2">{children}</View> : null
      }
      renderItem={({ item }) => (
        <Cell
          item={item}
          renderTile={renderTile}
          width={`${100 / across}%`}
          minHeight={rowHeight}
        />
      )}
      {...list}
    />
  );
};

export default LongGrid;

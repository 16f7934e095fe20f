import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ScrollerContext } from '../../hooks/faults.js';
import { usePageStyle, useRoom, useRoomy } from '../../hooks/layout.js';
import { usePullToRefresh } from '../../hooks/pullToRefresh.js';
import { isGone } from '../../utils/failures.js';
import Frame from './Frame.jsx';
import ListCell from './ListCell.jsx';
import Loaded from './Loaded.jsx';
import ShowMore from './ShowMore.jsx';

const STAY_PUT = { disabled: true };
const CELL_GAP = 4;
// Rows out of view slow every opening and search, so most wait for the first scroll.
const DRAWN_BEYOND_VIEW = { atFirst: 40, scrolled: 400 };

/** Cells share out the gaps between them, and so stay equal and flush with the margins. */
const gapsOf = (column, columns) => ({
  marginLeft: (CELL_GAP * column) / columns,
  marginRight: (CELL_GAP * (columns - 1 - column)) / columns,
  // A row's own rule makes up the rest.
  marginBottom: CELL_GAP - 1,
});

/**
 * A screen that is one long list of rows on a white card. `items` default to the
 * query's data, and a paged query reads on as the end comes near, or by a button
 * if that fails. `after` follows the last row, while `footer` stays in view.
 * A `wide` one with a `cellWidth` sets as many rows side by side as fit.
 */
function ListScreen({
  query,
  items = query.data,
  renderItem,
  keyOf = item => item.id,
  header,
  empty,
  after,
  footer,
  actions,
  wide,
  cellWidth,
}) {
  const pull = usePullToRefresh(query);
  const page = usePageStyle(wide);
  const isGrid = useRoomy() && cellWidth;
  const columns = useRoom(room =>
    isGrid ? Math.max(1, Math.floor(room / cellWidth)) : 1,
  );
  const rows = isGone(query) ? [] : items;

  const [hasScrolled, setHasScrolled] = useState(false);
  const list = useRef(null);
  const getScroller = useCallback(() => list.current.getNativeScrollRef(), []);
  // FlashList would carry a grid's cell sizes over into a plain list.
  useLayoutEffect(
    () => () => list.current?.clearLayoutCacheOnUpdate(),
    [columns],
  );

  const readOn = () =>
    query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  const cornersOf = index =>
    columns > 1
      ? 'grow rounded-control bg-white'
      : `${index === 0 ? 'rounded-t-card' : ''} ${index === rows.length - 1 ? 'rounded-b-card' : ''}`;

  const renderRow = ({ item, index }) => (
    <View
      style={columns > 1 && gapsOf(index % columns, columns)}
      className={`overflow-hidden ${cornersOf(index)}`}
    >
      {renderItem(item)}
    </View>
  );

  return (
    <Frame query={query} wide={wide} actions={actions} footer={footer}>
      <FlashList
        ref={list}
        data={rows}
        numColumns={columns}
        drawDistance={DRAWN_BEYOND_VIEW[hasScrolled ? 'scrolled' : 'atFirst']}
        onScroll={() => setHasScrolled(true)}
        contentContainerStyle={page}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className={`gap-3 ${header ? 'py-3' : 'pt-3'}`}>
            <ScrollerContext value={getScroller}>{header}</ScrollerContext>
          </View>
        }
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={
          <View className={`pb-3 ${after ? 'gap-3 pt-3' : ''}`}>
            {query.hasNextPage && (
              <ShowMore busy={query.isFetchingNextPage} onPress={readOn} />
            )}
            {after}
          </View>
        }
        onEndReached={readOn}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...pull}
      />
    </Frame>
  );
}

export default ListScreen;

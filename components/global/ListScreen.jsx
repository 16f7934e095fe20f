import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { usePullToRefresh } from '../../hooks/pullToRefresh.js';
import { isGone } from '../../utils/failures.js';
import Frame from './Frame.jsx';
import ListCell from './ListCell.jsx';
import Loaded from './Loaded.jsx';
import ShowMore from './ShowMore.jsx';

const STAY_PUT = { disabled: true };

/**
 * A screen that is one long list of rows on a white card. `items` default to the
 * query's data, and a paged query reads on as the end comes near, or by a button
 * if that fails. `after` follows the last row, while `footer` stays in view.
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
  wide,
}) {
  const pull = usePullToRefresh(query);
  const column = `w-full self-center px-3 ${wide ? 'max-w-table' : 'max-w-column'}`;
  const rows = isGone(query) ? [] : items;

  const readOn = () =>
    query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  const renderRow = ({ item, index }) => (
    <View className={column}>
      <View
        className={`overflow-hidden ${index === 0 ? 'rounded-t-card' : ''} ${index === rows.length - 1 ? 'rounded-b-card' : ''}`}
      >
        {renderItem(item)}
      </View>
    </View>
  );

  return (
    <Frame query={query} footer={footer}>
      <FlashList
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className={`gap-3 ${header ? 'py-3' : 'pt-3'} ${column}`}>
            {header}
          </View>
        }
        ListEmptyComponent={
          <View className={column}>
            <Loaded query={query}>{() => empty}</Loaded>
          </View>
        }
        ListFooterComponent={
          <View className={`pb-3 ${after ? 'gap-3 pt-3' : ''} ${column}`}>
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

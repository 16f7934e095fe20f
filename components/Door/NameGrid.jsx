import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Empty, NobodyFound } from '../global/index.js';
import NameTile from './NameTile.jsx';

const TILE_WIDTH = 180;
const SCREENFULS_DRAWN = 7;
const ROWS_IN_VIEW = 7;
const TWO_COLUMNS_FROM = 300;

const columnsIn = width =>
  width < TWO_COLUMNS_FROM ? 1 : Math.max(2, Math.floor(width / TILE_WIDTH));

const keyOf = ({ memberId }) => memberId;

/** The results of a new search are drawn a screenful first. */
function NameGrid({
  event,
  names,
  isNewSearch,
  width,
  header,
  footer,
  isEveryoneHere,
}) {
  const { t } = useWords();
  const columns = columnsIn(width);
  const renderItem = useCallback(
    ({ item }) => (
      <NameTile
        event={event}
        memberId={item.memberId}
        name={item.name}
        columns={columns}
      />
    ),
    [event, columns],
  );

  return (
    <FlatList
      key={columns}
      data={isNewSearch ? names.slice(0, ROWS_IN_VIEW * columns) : names}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={renderItem}
      windowSize={SCREENFULS_DRAWN}
      ListHeaderComponent={<View className="gap-3 px-1 pb-1">{header}</View>}
      ListFooterComponent={<View className="px-1 py-2">{footer}</View>}
      ListEmptyComponent={
        <View className="p-1">
          {isEveryoneHere ? (
            <Empty
              icon="checkmark-done"
              title={t('attendance.door.everyoneHere')}
            />
          ) : (
            <NobodyFound />
          )}
        </View>
      }
      contentContainerClassName="px-2"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

export default NameGrid;

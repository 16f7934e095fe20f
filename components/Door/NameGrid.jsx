import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Empty, NobodyFound } from '../global/index.js';
import NameTile from './NameTile.jsx';

const TILE_WIDTH = 180;
const TWO_COLUMNS_FROM = 300;

const columnsIn = width =>
  width < TWO_COLUMNS_FROM ? 1 : Math.max(2, Math.floor(width / TILE_WIDTH));

const keyOf = ({ memberId }) => memberId;

/** Not a FlashList, whose reused cells leave the order in which Tab goes through them. */
function NameGrid({ event, names, width, header, footer, isEveryoneHere }) {
  const { t } = useWords();
  const { id, status } = event;
  const columns = columnsIn(width);
  const renderItem = useCallback(
    ({ item }) => (
      <NameTile
        eventId={id}
        memberId={item.memberId}
        name={item.name}
        columns={columns}
        disabled={status !== 'scheduled'}
      />
    ),
    [id, status, columns],
  );

  return (
    <FlatList
      key={columns}
      data={names}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={renderItem}
      windowSize={9}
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

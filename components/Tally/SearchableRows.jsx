import { View } from 'react-native';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import { Empty, FirstFew, SearchBox } from '../global/index.js';

const ROWS_AT_ONCE = 10;

/** Rows from `children(entry)`. A long list comes in parts, and can be searched. */
function SearchableRows({ entries, children }) {
  const { t } = useWords();
  const [found, search] = useNameSearch(entries);
  const narrowed = found.length < entries.length;

  return (
    <>
      {(entries.length > ROWS_AT_ONCE || narrowed) && (
        <View className="px-3 pb-2">
          <SearchBox label={t('tally.find')} onSearch={search} />
        </View>
      )}
      <FirstFew items={found} few={ROWS_AT_ONCE}>
        {children}
      </FirstFew>
      {found.length === 0 && (
        <Empty title={t(narrowed ? 'general.nobodyFound' : 'tally.nobody')} />
      )}
    </>
  );
}

export default SearchableRows;

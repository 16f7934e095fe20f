import { View } from 'react-native';
import { useToldApart } from '../../hooks/namesakes.js';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import { Empty, FirstFew, SearchBox } from '../global/index.js';

const ROWS_AT_ONCE = 10;

/**
 * Rows from `children(entry, wasSearchedFor)`. A long list comes in parts, and can be
 * searched. The search can look `among` more people than are listed.
 */
function SearchableRows({ entries, among = entries, children }) {
  const { t } = useWords();
  const listed = useToldApart(entries);
  const [found, search] = useNameSearch(among);
  const narrowed = found.length < among.length;
  const shown = narrowed ? found : listed;

  return (
    <>
      {(among.length > ROWS_AT_ONCE || narrowed) && (
        <View className="px-3 pb-2">
          <SearchBox label={t('tally.find')} onSearch={search} />
        </View>
      )}
      <FirstFew items={shown} few={ROWS_AT_ONCE}>
        {entry => children(entry, narrowed)}
      </FirstFew>
      {shown.length === 0 && (
        <Empty title={t(narrowed ? 'general.nobodyFound' : 'tally.nobody')} />
      )}
    </>
  );
}

export default SearchableRows;

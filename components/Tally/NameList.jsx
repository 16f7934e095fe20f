import { useState } from 'react';
import { View } from 'react-native';
import { useNameSearch } from '../../hooks/search.js';
import { useWords } from '../../hooks/words.js';
import { Button, Empty, SearchBox } from '../global/index.js';

const ROWS_AT_ONCE = 30;

/** Rows from `children(entry)`. A long list comes in parts, and can be searched. */
function NameList({ entries, children }) {
  const { t } = useWords();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const [found, search] = useNameSearch(entries);
  const narrowed = found.length < entries.length;

  return (
    <>
      {(entries.length > ROWS_AT_ONCE || narrowed) && (
        <View className="px-3 pb-2">
          <SearchBox label={t('tally.find')} onSearch={search} />
        </View>
      )}
      {found.slice(0, shown).map(children)}
      {found.length === 0 && (
        <Empty title={t(narrowed ? 'general.nobodyFound' : 'tally.nobody')} />
      )}
      {found.length > shown && (
        <Button
          look="plain"
          icon="chevron-down"
          label={t('general.showMore')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </>
  );
}

export default NameList;

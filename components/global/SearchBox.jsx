import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';
import { TextInput, View } from 'react-native';
import { lengthOf } from '../../common/textLengths.js';
import { useRoom, useWide } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const PAUSE_MS = 200;
const TYPE_SIZE = 17;
const BESIDE_PROMPT = 96;

function SearchBox({ onSearch, label, autoFocus }) {
  const { t } = useWords();
  const wide = useWide();
  const prompt = label ?? t('general.searchNames');
  // A placeholder cannot wrap, so one that would be cut stands above the box.
  const fits = useRoom(
    room => lengthOf(prompt, TYPE_SIZE) + BESIDE_PROMPT <= room,
  );
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => search.cancel, [search]);

  return (
    <View className="gap-1.5">
      {!fits && <Text aria-hidden>{prompt}</Text>}
      <View className="justify-center">
        <TextInput
          role="searchbox"
          aria-label={prompt}
          placeholder={fits ? prompt : undefined}
          onChangeText={search}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="always"
          inputMode="search"
          className={`${wide ? 'min-h-12' : 'min-h-14'} rounded-control border border-edge bg-white pl-12 pr-4 font-sans text-body text-ink placeholder:text-muted web:text-ellipsis web:placeholder-shown:text-ink`}
        />
        <View pointerEvents="none" className="absolute left-4">
          <Icon name="search" color="muted" />
        </View>
      </View>
    </View>
  );
}

export default SearchBox;

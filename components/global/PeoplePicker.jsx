import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useNameSearch } from '../../hooks/search.js';
import FirstFew from './FirstFew.jsx';
import NobodyFound from './NobodyFound.jsx';
import SearchBox from './SearchBox.jsx';
import Toggle from './Toggle.jsx';

const SHARE_OF_WINDOW = 0.38;

/**
 * People to search and tick, in a box that scrolls by itself. `value` is their
 * ids. Unless there may be `several`, a tick takes the place of the last.
 */
function PeoplePicker({ people, value, onChange, several, hintOf }) {
  const { height } = useWindowDimensions();
  const [found, search] = useNameSearch(people);

  const set = (id, ticked) => {
    const others = value.filter(other => other !== id);
    if (!ticked) onChange(others);
    else onChange(several ? [...others, id] : [id]);
  };

  return (
    <View className="gap-2">
      <SearchBox onSearch={search} />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        className="grow-0 rounded-control border border-edge"
        style={{ height: height * SHARE_OF_WINDOW }}
      >
        <FirstFew items={found} few={60}>
          {person => (
            <View key={person.id} className="border-b border-page px-3 py-1">
              <Toggle
                label={person.name}
                hint={hintOf(person) || undefined}
                value={value.includes(person.id)}
                onChange={ticked => set(person.id, ticked)}
              />
            </View>
          )}
        </FirstFew>
        {found.length === 0 && <NobodyFound />}
      </ScrollView>
    </View>
  );
}

export default PeoplePicker;

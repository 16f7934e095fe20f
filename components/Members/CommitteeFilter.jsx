import { ScrollView, useWindowDimensions } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Choices } from '../global/index.js';

const DESK_WIDTH = 768;

/** One line to swipe on a phone. A mouse cannot swipe, so a desk gets them all. */
function CommitteeFilter({ filter: { options, committeeId, choose } }) {
  const { t } = useWords();
  const { width } = useWindowDimensions();
  if (options.length === 1) return null;

  const choices = (
    <Choices
      label={t('members.filter')}
      options={options}
      value={committeeId}
      onChange={choose}
    />
  );
  if (width >= DESK_WIDTH) return choices;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      className="-mx-3"
      contentContainerClassName="px-3"
    >
      {choices}
    </ScrollView>
  );
}

export default CommitteeFilter;

import { ScrollView, useWindowDimensions } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { Choices } from '../global/index.js';

// Short of the whole screen, so that the next one shows.
const WIDEST_SHARE = 0.8;

/** One line to swipe on a phone. A mouse cannot swipe, so a desk gets them all. */
function CommitteeFilter({ filter: { options, committeeId, choose } }) {
  const { t } = useWords();
  const roomy = useRoomy();
  const { width } = useWindowDimensions();
  if (options.length === 1) return null;

  const choices = (
    <Choices
      label={t('members.filter')}
      options={options}
      value={committeeId}
      widest={width * WIDEST_SHARE}
      onChange={choose}
    />
  );
  if (roomy) return choices;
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

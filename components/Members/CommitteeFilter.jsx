import { ScrollView } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Choices } from '../global/index.js';

function CommitteeFilter({ filter: { options, committeeId, choose } }) {
  const { t } = useWords();
  if (options.length === 1) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      className="-mx-3"
      contentContainerClassName="px-3"
    >
      <Choices
        label={t('members.filter')}
        options={options}
        value={committeeId}
        onChange={choose}
      />
    </ScrollView>
  );
}

export default CommitteeFilter;

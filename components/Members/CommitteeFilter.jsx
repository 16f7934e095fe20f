import { ScrollView } from 'react-native';
import { useCommitteeOptions } from '../../hooks/committees.js';
import { useWords } from '../../hooks/words.js';
import { Choices } from '../global/index.js';

function CommitteeFilter({ value, onChange }) {
  const { t } = useWords();
  const options = useCommitteeOptions();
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
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}

export default CommitteeFilter;

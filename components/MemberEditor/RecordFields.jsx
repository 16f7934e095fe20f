import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Panel, TextField } from '../global/index.js';
import ClubFieldInputs from './ClubFieldInputs.jsx';

/** What only the secretariat sees of a member. */
function RecordFields() {
  const { t } = useWords();
  const { value: kind } = useFormField('kind');
  return (
    <Panel padded icon="lock-closed-outline" title={t('members.records')}>
      <TextField
        name="memberNumber"
        label={t('members.memberNumber')}
        autoCapitalize="none"
      />
      {kind !== 'staff' && (
        <TextField
          name="perfectSince"
          label={t('members.perfectSince')}
          hint={t('members.perfectSinceHint')}
          inputMode="numeric"
        />
      )}
      <ClubFieldInputs />
    </Panel>
  );
}

export default RecordFields;

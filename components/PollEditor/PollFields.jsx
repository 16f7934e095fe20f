import { useAudienceOptions } from '../../hooks/rights.js';
import { useWords } from '../../hooks/words.js';
import { ChoiceField, DateField, Panel, TextField } from '../global/index.js';

function PollFields({ sent }) {
  const { t } = useWords();
  const audiences = useAudienceOptions('polls.manage');

  return (
    <Panel padded icon="create-outline" title={t('events.what')}>
      <TextField name="title" label={t('events.title')} />
      <TextField name="description" label={t('polls.description')} multiline />
      {!sent && (
        <ChoiceField
          name="committeeId"
          label={t('polls.audience')}
          options={audiences}
        />
      )}
      <DateField mode="dateTime" name="closesAt" label={t('polls.closes')} />
    </Panel>
  );
}

export default PollFields;

import { useWords } from '../../hooks/words.js';
import { TextField } from '../global/index.js';

function VisitDetails() {
  const { t } = useWords();
  return (
    <>
      <TextField
        name="meetingType"
        label={t('makeups.meetingType')}
        hint={t('makeups.meetingTypeHint')}
      />
      <TextField multiline name="note" label={t('makeups.note')} />
    </>
  );
}

export default VisitDetails;

import { useFormikContext } from 'formik';
import { isDate } from '../../common/schemas/fields.js';
import { useWords } from '../../hooks/words.js';
import {
  DateField,
  OfficeContacts,
  Panel,
  TextField,
} from '../global/index.js';
import CreditPreview from './CreditPreview.jsx';

function VisitFields() {
  const { t } = useWords();
  const { values, errors, submitCount } = useFormikContext();
  const { date, memberId } = values;

  return (
    <Panel padded>
      <TextField name="visitedClub" label={t('makeups.visitedClub')} />
      <DateField name="date" label={t('makeups.date')} />
      {submitCount > 0 && errors.date?.code === 'makeups.tooOld' && (
        <OfficeContacts />
      )}
      {isDate(date) && !errors.date && memberId !== null && (
        <CreditPreview date={date} memberId={memberId} />
      )}
      <TextField
        name="meetingType"
        label={t('makeups.meetingType')}
        hint={t('makeups.meetingTypeHint')}
      />
      <TextField multiline name="note" label={t('makeups.note')} />
    </Panel>
  );
}

export default VisitFields;

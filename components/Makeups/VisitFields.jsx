import { useFormikContext } from 'formik';
import { useWords } from '../../hooks/words.js';
import {
  DateField,
  OfficeContacts,
  Panel,
  TextField,
} from '../global/index.js';
import CreditPreview from './CreditPreview.jsx';
import VisitDetails from './VisitDetails.jsx';

function VisitFields() {
  const { t } = useWords();
  const { errors, submitCount } = useFormikContext();

  return (
    <Panel padded>
      <TextField name="visitedClub" label={t('makeups.visitedClub')} />
      <DateField name="date" label={t('makeups.date')} />
      {submitCount > 0 && errors.date?.code === 'makeups.tooOld' && (
        <OfficeContacts />
      )}
      <CreditPreview />
      <VisitDetails />
    </Panel>
  );
}

export default VisitFields;

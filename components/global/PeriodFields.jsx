import { useWords } from '../../hooks/words.js';
import DateField from './DateField.jsx';

function PeriodFields() {
  const { t } = useWords();
  return (
    <>
      <DateField name="from" label={t('attendance.firstDay')} />
      <DateField name="to" label={t('attendance.lastDay')} />
    </>
  );
}

export default PeriodFields;

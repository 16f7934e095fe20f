import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { useOfficers } from '../../hooks/years.js';
import { Banner } from '../global/index.js';

/** Says that another fiscal month does not move the seats already prepared. */
function PreparedYear({ club }) {
  const { t, format } = useWords();
  const { value: month } = useFormField('fiscalYearStartMonth');
  const from = useOfficers().data?.nextSeatsOn;
  if (!from || month === club.fiscalYearStartMonth) return null;
  return <Banner text={t('years.keepsDay', { date: format.date(from) })} />;
}

export default PreparedYear;

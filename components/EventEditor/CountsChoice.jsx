import { useFormikContext } from 'formik';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { countingAs, countsOf, waysToCount } from '../../utils/counting.js';
import { optionsOf } from '../../utils/options.js';
import { LabelledChoices } from '../global/index.js';

/** One choice for two fields, which cannot both be on. */
function CountsChoice() {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const wording = way => ({
    label: t(`counting.as.${way}`),
    show: on => t(on ? 'forms.on' : 'forms.off'),
  });
  useFormField('countsForAttendance', wording('meeting'));
  const { error, locked } = useFormField('countsAsMakeup', wording('makeup'));
  const chosen = countsOf(values);

  return (
    <LabelledChoices
      stacked
      label={t('counting.label')}
      hint={t(`counting.hint.${chosen}`)}
      options={optionsOf(t, 'counting.as', waysToCount)}
      value={chosen}
      error={error}
      disabled={locked}
      onChange={way => setValues({ ...values, ...countingAs(way) })}
    />
  );
}

export default CountsChoice;

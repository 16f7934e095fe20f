import { useFormikContext } from 'formik';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import {
  LabelledChoices,
  Panel,
  TextField,
  ToggleField,
} from '../global/index.js';

function RuleFields() {
  const { t } = useWords();
  const { initialValues } = useFormikContext();
  const { value, setValue } = useFormField('makeupWindowDays', {
    label: t('club.window'),
    show: days =>
      days === null
        ? t('club.withinYear')
        : t('forms.item', { name: t('club.withinDays'), value: days }),
  });
  const byDays = value !== null;
  const setByDays = wanted =>
    setValue(wanted ? (initialValues.makeupWindowDays ?? '') : null);

  return (
    <Panel padded icon="calculator-outline" title={t('club.rules')}>
      <LabelledChoices
        label={t('club.window')}
        options={[
          { value: true, label: t('club.withinDays') },
          { value: false, label: t('club.withinYear') },
        ]}
        value={byDays}
        onChange={setByDays}
      />
      {byDays && (
        <TextField
          name="makeupWindowDays"
          label={t('club.days')}
          inputMode="numeric"
        />
      )}
      <ToggleField
        name="exemptCountWhenPresent"
        label={t('club.exemptCount')}
        hint={t('club.exemptCountHint')}
      />
    </Panel>
  );
}

export default RuleFields;

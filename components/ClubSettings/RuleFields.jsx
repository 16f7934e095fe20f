import { useFormikContext } from 'formik';
import { useWords } from '../../hooks/words.js';
import {
  LabelledChoices,
  Panel,
  TextField,
  ToggleField,
} from '../global/index.js';

function RuleFields() {
  const { t } = useWords();
  const { values, initialValues, setFieldValue } = useFormikContext();
  const byDays = values.makeupWindowDays !== null;
  const setByDays = wanted =>
    setFieldValue(
      'makeupWindowDays',
      wanted ? (initialValues.makeupWindowDays ?? '') : null,
    );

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

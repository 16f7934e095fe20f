import { useFormikContext } from 'formik';
import { useWords } from '../../hooks/words.js';
import { ChoiceField, Panel, TextField } from '../global/index.js';

function PredecessorFields({ predecessor }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  return (
    <Panel padded icon="exit-outline" title={t('handover.predecessor')}>
      <ChoiceField
        name="stays"
        label={t('handover.afterwards', predecessor)}
        options={[
          { value: true, label: t('handover.stays') },
          { value: false, label: t('handover.leaves') },
        ]}
        onChange={stays =>
          setValues({
            ...values,
            stays,
            ownEmail: stays ? values.ownEmail : null,
          })
        }
      />
      {values.stays && (
        <TextField
          name="ownEmail"
          label={t('handover.ownEmail')}
          hint={t('handover.ownEmailHint')}
          inputMode="email"
          autoCapitalize="none"
        />
      )}
    </Panel>
  );
}

export default PredecessorFields;

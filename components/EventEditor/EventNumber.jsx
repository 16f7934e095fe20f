import { useFormikContext } from 'formik';
import { useWords } from '../../hooks/words.js';
import { ToggleField } from '../global/index.js';
import NumberField from './NumberField.jsx';

function EventNumber({ editing }) {
  const { t } = useWords();
  const { values, initialValues } = useFormikContext();
  const changed = String(values.number) !== String(initialValues.number);

  return (
    <>
      <NumberField
        label={t('numbering.number')}
        hint={t('numbering.numberHint')}
        startsAt={values.startsAt}
      />
      {editing && changed && (
        <ToggleField
          name="renumber"
          label={t('numbering.renumber')}
          hint={t('numbering.renumberHint')}
        />
      )}
    </>
  );
}

export default EventNumber;

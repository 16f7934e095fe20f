import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { useClubFields } from '../../hooks/clubFields.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { valueIn } from '../../utils/clubFields.js';
import { TextField } from '../global/index.js';

/** A box for each of the club's own fields. Together they are the form's one list, `fields`. */
function ClubFieldInputs() {
  const { t } = useWords();
  const fields = useClubFields().data ?? [];
  const { initialValues } = useFormikContext();
  const { value: values, setValue } = useFormField('fields', {
    label: t('roster.clubFields.title'),
    show: (shown, others) =>
      fields
        .filter(field => valueIn(shown, field) !== valueIn(others, field))
        .map(field =>
          t('forms.item', {
            name: field.name,
            value: valueIn(shown, field) || t('forms.blank'),
          }),
        ),
  });

  function fill(field, value) {
    const others = (values ?? []).filter(({ fieldId }) => fieldId !== field.id);
    const staysBlank = !value && !valueIn(initialValues.fields, field);
    setValue(staysBlank ? others : [...others, { fieldId: field.id, value }]);
  }

  return fields.map(field => (
    <TextField
      key={field.id}
      optional
      name="fields"
      label={field.name}
      value={valueIn(values, field)}
      onChangeText={value => fill(field, value)}
      maxLength={limits.fieldValue}
    />
  ));
}

export default ClubFieldInputs;

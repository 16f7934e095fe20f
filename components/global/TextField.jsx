import { useFormikContext } from 'formik';
import { useFormField, useOptionalNote } from '../../hooks/forms.js';
import TextBox from './TextBox.jsx';

/** With `submits`, Enter sends the form. `optional` is for where the schema cannot tell. */
function TextField({ name, label, submits, optional, ...props }) {
  const { value, setValue, error, locked } = useFormField(name, { label });
  const { submitForm } = useFormikContext();
  const note = useOptionalNote(name, optional);
  return (
    <TextBox
      label={label}
      note={note}
      error={error}
      locked={locked}
      value={String(value ?? '')}
      onChangeText={setValue}
      onSubmit={submits && submitForm}
      {...props}
    />
  );
}

export default TextField;

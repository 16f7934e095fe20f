import { useFormikContext } from 'formik';
import { TextInput } from 'react-native';
import { useFormField } from '../../hooks/forms.js';
import Field from './Field.jsx';

/** With `submits`, Enter sends the form. */
function TextField({ name, label, hint, multiline, submits, ...props }) {
  const { value, setValue, error, locked } = useFormField(name, { label });
  const { submitForm } = useFormikContext();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        readOnly={locked}
        onChangeText={setValue}
        onSubmitEditing={submits && submitForm}
        enterKeyHint={submits && 'go'}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`rounded-control border px-4 py-3 font-sans text-body text-ink ${locked ? 'bg-page' : 'bg-white'} ${multiline ? 'min-h-32 web:[field-sizing:content]' : 'min-h-14'} ${error ? 'border-absent' : 'border-edge'}`}
        {...props}
      />
    </Field>
  );
}

export default TextField;

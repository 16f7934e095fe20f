import { useFormikContext } from 'formik';
import { useId, useRef } from 'react';
import { TextInput } from 'react-native';
import { useFormField, useOptionalNote } from '../../hooks/forms.js';
import Field from './Field.jsx';

/** With `submits`, Enter sends the form. `optional` is for where the schema cannot tell. */
function TextField({
  name,
  label,
  hint,
  multiline,
  submits,
  optional,
  ...props
}) {
  const { value, setValue, error, locked } = useFormField(name, { label });
  const { submitForm } = useFormikContext();
  const note = useOptionalNote(name, optional);
  const input = useRef(null);
  const errorId = useId();
  return (
    <Field
      label={label}
      note={note}
      hint={hint}
      error={error}
      errorId={errorId}
      input={input}
    >
      <TextInput
        ref={input}
        aria-label={label + note}
        aria-describedby={error && errorId}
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

import { useId, useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';
import Field from './Field.jsx';

/** A labelled input. In a `Form`, use `TextField`. */
function TextBox({
  label,
  note = '',
  hint,
  error,
  locked,
  multiline,
  onSubmit,
  ref,
  ...props
}) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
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
        readOnly={locked}
        onSubmitEditing={onSubmit}
        // A browser would blur it just after a failed form had gone to it.
        blurOnSubmit={onSubmit ? false : undefined}
        enterKeyHint={onSubmit && 'go'}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`rounded-control border px-4 py-3 font-sans text-body text-ink ${locked ? 'bg-page' : 'bg-white'} ${multiline ? 'min-h-32 web:[field-sizing:content]' : 'min-h-14'} ${error ? 'border-absent' : 'border-edge'}`}
        {...props}
      />
    </Field>
  );
}

export default TextBox;

import { useFormField } from '../../hooks/forms.js';
import Choices from './Choices.jsx';
import Field from './Field.jsx';

function ChoiceField({ name, label, hint, ...props }) {
  const { value, setValue, error } = useFormField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Choices label={label} value={value} onChange={setValue} {...props} />
    </Field>
  );
}

export default ChoiceField;

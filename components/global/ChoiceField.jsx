import { useFormField } from '../../hooks/forms.js';
import LabelledChoices from './LabelledChoices.jsx';

function ChoiceField({ name, ...props }) {
  const { value, setValue, error } = useFormField(name);
  return (
    <LabelledChoices
      value={value}
      error={error}
      onChange={setValue}
      {...props}
    />
  );
}

export default ChoiceField;

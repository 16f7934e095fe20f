import { useFormField } from '../../hooks/forms.js';
import LabelledChoices from './LabelledChoices.jsx';

function ChoiceField({ name, ...props }) {
  const { label, options } = props;
  const { value, setValue, error, locked } = useFormField(name, {
    label,
    show: chosen =>
      [chosen]
        .flat()
        .map(one => options.find(option => option.value === one)?.label ?? one),
  });
  return (
    <LabelledChoices
      value={value}
      error={error}
      disabled={locked}
      onChange={setValue}
      {...props}
    />
  );
}

export default ChoiceField;

import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import Toggle from './Toggle.jsx';

function ToggleField({ name, label, ...props }) {
  const { t } = useWords();
  const { value, setValue, locked } = useFormField(name, {
    label,
    show: on => t(on ? 'forms.on' : 'forms.off'),
  });
  return (
    <Toggle
      label={label}
      value={value}
      disabled={locked}
      onChange={setValue}
      {...props}
    />
  );
}

export default ToggleField;

import { useFormField } from '../../hooks/forms.js';
import Toggle from './Toggle.jsx';

function ToggleField({ name, ...props }) {
  const { value, setValue } = useFormField(name);
  return <Toggle value={value} onChange={setValue} {...props} />;
}

export default ToggleField;

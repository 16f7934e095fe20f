import Choices from './Choices.jsx';
import Field from './Field.jsx';

function LabelledChoices({ label, hint, error, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Choices label={label} {...props} />
    </Field>
  );
}

export default LabelledChoices;

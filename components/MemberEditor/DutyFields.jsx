import { duties } from '../../common/schemas/members.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Field, Toggle } from '../global/index.js';

/** Ticks for the parts of the secretariat's work that someone outside it may be given. */
function DutyFields() {
  const { t } = useWords();
  const label = t('duties.title');
  const nameOf = duty => t(`duties.name.${duty}`);
  const { value: role } = useFormField('role');
  const {
    value: held = [],
    setValue,
    locked,
  } = useFormField('duties', { label, show: some => some.map(nameOf) });
  if (role === 'secretariat') return null;

  const tick = duty => on =>
    setValue(duties.filter(one => (one === duty ? on : held.includes(one))));
  return (
    <Field label={label}>
      {duties.map(duty => (
        <Toggle
          key={duty}
          label={nameOf(duty)}
          hint={t(`duties.hint.${duty}`)}
          value={held.includes(duty)}
          disabled={locked}
          onChange={tick(duty)}
        />
      ))}
    </Field>
  );
}

export default DutyFields;

import { kinds } from '../../common/schemas/members.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ChoiceField } from '../global/index.js';

function KindField({ name = 'kind' }) {
  const { t } = useWords();
  const { value } = useFormField(name);
  return (
    <ChoiceField
      name={name}
      label={t('members.kindLabel')}
      hint={value && t(`members.kindHint.${value}`)}
      options={optionsOf(t, 'members.kind', kinds)}
    />
  );
}

export default KindField;

import { check } from '../../common/schemas/check.js';
import { mealsSchema } from '../../common/schemas/meals.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { Button, TextField } from '../global/index.js';

function MealFields({ meals }) {
  const { t } = useWords();
  const ordered = useFormField('ordered');
  const typed = check(mealsSchema, { extra: useFormField('extra').value });
  const total = meals.total - meals.extra + (typed.value ?? meals).extra;

  return (
    <>
      <TextField
        name="extra"
        label={t('meals.extra')}
        hint={t('meals.extraHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        name="ordered"
        label={t('meals.ordered')}
        hint={t('meals.orderedHint')}
        inputMode="numeric"
        selectTextOnFocus
        submits
      />
      <Button
        look="outline"
        icon="arrow-up"
        label={t('meals.useCount', { total })}
        onPress={() => ordered.setValue(total)}
      />
    </>
  );
}

export default MealFields;

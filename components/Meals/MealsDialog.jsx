import { mealsSchema } from '../../common/schemas/meals.js';
import { useNoteMeals } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { DialogForm } from '../global/index.js';
import MealFields from './MealFields.jsx';

function MealsDialog({ event: { id, tally }, onClose }) {
  const { t } = useWords();
  const { extra, ordered } = tally.meals;
  return (
    <DialogForm
      editing
      title={t('meals.edit')}
      schema={mealsSchema}
      initialValues={{ extra, ordered }}
      mutation={useNoteMeals(id)}
      onClose={onClose}
    >
      <MealFields meals={tally.meals} />
    </DialogForm>
  );
}

export default MealsDialog;

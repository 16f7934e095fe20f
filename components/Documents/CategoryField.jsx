import { categories } from '../../common/categories.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ChoiceField } from '../global/index.js';

function CategoryField({ label, hint }) {
  const { t } = useWords();
  return (
    <ChoiceField
      name="category"
      label={label}
      hint={hint}
      options={optionsOf(t, 'documents.categories', categories)}
    />
  );
}

export default CategoryField;

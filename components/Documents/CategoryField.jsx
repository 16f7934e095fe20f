import { categories } from '../../common/schemas/documents.js';
import { useWords } from '../../hooks/words.js';
import { ChoiceField } from '../global/index.js';

function CategoryField({ label, hint }) {
  const { t } = useWords();
  return (
    <ChoiceField
      name="category"
      label={label}
      hint={hint}
      options={categories.map(value => ({
        value,
        label: t(`documents.categories.${value}`),
      }))}
    />
  );
}

export default CategoryField;

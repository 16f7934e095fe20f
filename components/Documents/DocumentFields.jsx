import { useWords } from '../../hooks/words.js';
import { AudienceField } from '../Audience/index.js';
import { TextField } from '../global/index.js';
import CategoryField from './CategoryField.jsx';

function DocumentFields({ hint, withNotice }) {
  const { t } = useWords();
  return (
    <>
      <TextField name="title" label={t('documents.title')} />
      <CategoryField label={t('documents.category')} />
      <AudienceField
        name="place"
        topic="documents"
        verb="documents.manage"
        hint={hint}
        withNotice={withNotice}
      />
    </>
  );
}

export default DocumentFields;

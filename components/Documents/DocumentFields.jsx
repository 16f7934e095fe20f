import { limits } from '../../common/limits.js';
import { useWords } from '../../hooks/words.js';
import { formatSize, titleFor } from '../../utils/files.js';
import { Panel, TextField } from '../global/index.js';
import CategoryField from './CategoryField.jsx';
import FilesField from './FilesField.jsx';

function DocumentFields({ forEvent }) {
  const { t } = useWords();
  return (
    <Panel padded>
      <FilesField
        label={t('documents.file')}
        hint={t('documents.sizeHint', { size: formatSize(limits.uploadBytes) })}
        addLabel={t('documents.choose')}
        max={1}
        suggest={(file, { title }) => ({ title: title || titleFor(file) })}
      />
      <TextField name="title" label={t('documents.title')} />
      <CategoryField
        label={t('documents.category')}
        hint={t(forEvent ? 'documents.forEvent' : 'documents.forClub')}
      />
    </Panel>
  );
}

export default DocumentFields;

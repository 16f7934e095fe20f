import { limits } from '../../common/limits.js';
import { useWords } from '../../hooks/words.js';
import { formatSize, titleFor } from '../../utils/files.js';
import { Panel } from '../global/index.js';
import DocumentFields from './DocumentFields.jsx';
import FilesField from './FilesField.jsx';

function UploadFields() {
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
      <DocumentFields hint={t('documents.nobodyTold')} />
    </Panel>
  );
}

export default UploadFields;

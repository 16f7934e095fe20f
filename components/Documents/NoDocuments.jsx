import { useWords } from '../../hooks/words.js';
import { Empty } from '../global/index.js';

function NoDocuments() {
  const { t } = useWords();
  return (
    <Empty
      icon="document-text-outline"
      title={t('documents.none')}
      hint={t('documents.noneHint')}
    />
  );
}

export default NoDocuments;

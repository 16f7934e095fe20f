import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../common/palette.js';
import { useCan } from '../../hooks/account.js';
import { useDocumentFile } from '../../hooks/documents.js';
import { useWords } from '../../hooks/words.js';
import { formatSize } from '../../utils/files.js';
import { IconButton, Row } from '../global/index.js';
import FileStamp from './FileStamp.jsx';
import KeptPill from './KeptPill.jsx';

/** A tap opens the file. The secretariat also gets a way to its details. */
function DocumentRow({ document }) {
  const { id, title, fileName, uploadedAt, sizeBytes } = document;
  const { t, format } = useWords();
  const navigation = useNavigation();
  const canManage = useCan('documents.manage');
  const { kept, opening, open } = useDocumentFile(document);

  return (
    <Row
      leading={<FileStamp name={fileName} />}
      title={title}
      subtitle={`${format.date(uploadedAt)} · ${formatSize(sizeBytes)}`}
      badge={
        opening ? (
          <ActivityIndicator
            color={palette.ink}
            aria-label={t('documents.opening')}
          />
        ) : (
          kept && <KeptPill />
        )
      }
      action={
        canManage && (
          <IconButton
            icon="ellipsis-vertical"
            label={t('documents.detailsOf', { title })}
            onPress={() => navigation.navigate('DocumentDetail', { id })}
          />
        )
      }
      onPress={open}
    />
  );
}

export default DocumentRow;

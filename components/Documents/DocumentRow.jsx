import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../common/palette.js';
import { useDocumentFile } from '../../hooks/documents.js';
import { useWords } from '../../hooks/words.js';
import { formatSize } from '../../utils/files.js';
import { allows } from '../../utils/rights.js';
import { IconButton, Row } from '../global/index.js';
import FileStamp from './FileStamp.jsx';
import KeptPill from './KeptPill.jsx';

/** A tap opens the file. Whoever manages it also gets a way to its details. */
function DocumentRow({ document }) {
  const { id, title, fileName, uploadedAt, sizeBytes, committeeName } =
    document;
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { kept, opening, open } = useDocumentFile(document);

  return (
    <Row
      leading={<FileStamp name={fileName} />}
      title={title}
      subtitle={[committeeName, format.date(uploadedAt), formatSize(sizeBytes)]
        .filter(Boolean)
        .join(' · ')}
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
        allows(document, 'documents.manage') && (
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

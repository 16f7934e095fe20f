import { useNavigation } from '@react-navigation/native';
import { limits } from '../../common/limits.js';
import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { Button, Text } from '../global/index.js';
import DocumentPanel from './DocumentPanel.jsx';

function EventDocuments({ event }) {
  const { id, documents } = event;
  const { t } = useWords();
  const navigation = useNavigation();

  const attach =
    documents.length < limits.attachments ? (
      <Button
        look="outline"
        icon="add"
        label={t('documents.attach')}
        onPress={() => navigation.navigate('DocumentUpload', { eventId: id })}
      />
    ) : (
      <Text color="muted">
        {t('errors.tooManyDocuments', { max: limits.attachments })}
      </Text>
    );

  return (
    <DocumentPanel
      title={t('documents.ofEvent')}
      documents={documents}
      action={allows(event, 'documents.manage') && attach}
    />
  );
}

export default EventDocuments;

import { useNavigation } from '@react-navigation/native';
import { limits } from '../../common/limits.js';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';
import DocumentPanel from './DocumentPanel.jsx';

function EventDocuments({ event: { id, documents } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const canManage = useCan('documents.manage');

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
      action={canManage && attach}
    />
  );
}

export default EventDocuments;

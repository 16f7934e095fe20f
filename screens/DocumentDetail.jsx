import { DocumentHero } from '../components/Documents/index.js';
import { Button, ConfirmButton, Screen } from '../components/global/index.js';
import { useCan } from '../hooks/account.js';
import { useDeleteDocument, useDocument } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';

function DocumentDetail({ route, navigation }) {
  const { id } = route.params;
  const { t } = useWords();
  const canManage = useCan('documents.manage');
  const remove = useDeleteDocument();

  return (
    <Screen query={useDocument(id)}>
      {document => (
        <>
          <DocumentHero document={document} />
          {document.eventId && (
            <Button
              look="outline"
              label={t('documents.seeEvent')}
              onPress={() =>
                navigation.navigate('EventDetail', { id: document.eventId })
              }
            />
          )}
          {canManage && (
            <ConfirmButton
              label={t('general.delete')}
              question={t('documents.deleteQuestion')}
              message={t('documents.deleteMessage')}
              busy={remove.isPending}
              onConfirm={() =>
                remove.mutate(id, { onSuccess: () => navigation.goBack() })
              }
            />
          )}
        </>
      )}
    </Screen>
  );
}

export default DocumentDetail;

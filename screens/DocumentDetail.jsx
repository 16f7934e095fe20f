import { DocumentHero, ManageDocument } from '../components/Documents/index.js';
import { Button, Screen } from '../components/global/index.js';
import { useDocument } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';
import { allows } from '../utils/rights.js';

function DocumentDetail({ route, navigation }) {
  const { id } = route.params;
  const { t } = useWords();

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
          {allows(document, 'documents.manage') && <ManageDocument id={id} />}
        </>
      )}
    </Screen>
  );
}

export default DocumentDetail;

import { CategoryPanel, NoDocuments } from '../components/Documents/index.js';
import { Button, Columns, Screen } from '../components/global/index.js';
import { useCan } from '../hooks/account.js';
import { useDocumentCategories } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';

function Documents({ navigation }) {
  const { t } = useWords();
  const canManage = useCan('documents.manage');
  return (
    <Screen
      wide
      query={useDocumentCategories()}
      footer={
        canManage && (
          <Button
            icon="cloud-upload-outline"
            label={t('documents.add')}
            onPress={() => navigation.navigate('DocumentUpload')}
          />
        )
      }
    >
      {categories => (
        <>
          {categories.every(({ latest }) => latest.length === 0) && (
            <NoDocuments />
          )}
          <Columns>
            {categories.map(({ category, latest, more }) => (
              <CategoryPanel
                key={category}
                category={category}
                latest={latest}
                more={more}
              />
            ))}
          </Columns>
        </>
      )}
    </Screen>
  );
}

export default Documents;

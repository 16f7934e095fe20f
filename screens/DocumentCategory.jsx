import { DocumentRow, NoDocuments } from '../components/Documents/index.js';
import { ListScreen, Text } from '../components/global/index.js';
import { useDocuments } from '../hooks/documents.js';
import { useWords } from '../hooks/words.js';

function DocumentCategory({ route }) {
  const { category } = route.params;
  const { t } = useWords();
  return (
    <ListScreen
      wide
      cellWidth={440}
      query={useDocuments(category)}
      header={
        <Text role="heading" aria-level={2} size="title" bold className="px-1">
          {t(`documents.categories.${category}`)}
        </Text>
      }
      empty={<NoDocuments />}
      renderItem={document => <DocumentRow document={document} />}
    />
  );
}

export default DocumentCategory;

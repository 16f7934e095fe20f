import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Button, Column } from '../global/index.js';
import DocumentPanel from './DocumentPanel.jsx';

const icons = {
  newsletter: 'newspaper-outline',
  material: 'easel-outline',
  other: 'folder-outline',
};

function CategoryPanel({ category, latest, more }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const title = t(`documents.categories.${category}`);
  if (latest.length === 0) return null;
  return (
    <Column>
      <DocumentPanel
        icon={icons[category]}
        title={title}
        documents={latest}
        action={
          more && (
            <Button
              look="outline"
              label={t('documents.showAll')}
              aria-label={t('documents.showAllOf', { category: title })}
              onPress={() =>
                navigation.navigate('DocumentCategory', { category })
              }
            />
          )
        }
      />
    </Column>
  );
}

export default CategoryPanel;

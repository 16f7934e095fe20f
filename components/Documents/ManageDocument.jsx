import { useNavigation } from '@react-navigation/native';
import { useDeleteDocument } from '../../hooks/documents.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton } from '../global/index.js';

function ManageDocument({ id }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const remove = useDeleteDocument();

  return (
    <>
      <Button
        look="outline"
        label={t('documents.edit')}
        onPress={() => navigation.navigate('EditDocument', { id })}
      />
      <ConfirmButton
        label={t('general.delete')}
        question={t('documents.deleteQuestion')}
        message={t('documents.deleteMessage')}
        busy={remove.isPending}
        onConfirm={() =>
          remove.mutate(id, { onSuccess: () => navigation.goBack() })
        }
      />
    </>
  );
}

export default ManageDocument;

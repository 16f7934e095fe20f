import { useNavigation } from '@react-navigation/native';
import { useDeletePoll } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton } from '../global/index.js';

function ManagePoll({ poll: { id, status } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const remove = useDeletePoll();
  if (status === 'fixed') return null;

  return (
    <>
      <Button
        look="outline"
        label={t('polls.edit')}
        onPress={() => navigation.navigate('EditPoll', { id })}
      />
      <ConfirmButton
        label={t('polls.delete')}
        question={t('polls.deleteQuestion')}
        message={t('polls.deleteMessage')}
        busy={remove.isPending}
        onConfirm={() =>
          remove.mutate(id, { onSuccess: () => navigation.popTo('Polls') })
        }
      />
    </>
  );
}

export default ManagePoll;

import { useRemoveClubField } from '../../hooks/clubFields.js';
import { useConfirm } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { Icon, IconButton, Row } from '../global/index.js';

function FieldRow({ field: { id, name, filled }, onRename }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const remove = useRemoveClubField();

  const askToRemove = async () => {
    const agreed = await confirm({
      title: t('roster.clubFields.removeQuestion', { name }),
      message: t('roster.clubFields.removeMessage', { count: filled }),
      action: t('general.delete'),
    });
    if (agreed) remove.mutate(id);
  };

  return (
    <Row
      leading={<Icon name="create-outline" />}
      title={name}
      subtitle={t('roster.clubFields.filled', { count: filled })}
      onPress={onRename}
      action={
        <IconButton
          icon="trash-outline"
          color="absent"
          label={t('roster.clubFields.remove', { name })}
          disabled={remove.isPending}
          onPress={askToRemove}
        />
      }
    />
  );
}

export default FieldRow;

import { useDeleteMakeup } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { ConfirmButton } from '../global/index.js';

function Withdraw({ makeup }) {
  const { t } = useWords();
  const remove = useDeleteMakeup(makeup.id);
  return (
    <ConfirmButton
      label={t('general.delete')}
      question={t('makeups.deleteQuestion')}
      message={makeup.visitedClub}
      busy={remove.isPending}
      onConfirm={remove.mutate}
    />
  );
}

export default Withdraw;

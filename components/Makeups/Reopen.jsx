import { useReopenMakeup } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { ConfirmButton } from '../global/index.js';

function Reopen({ makeup }) {
  const { t } = useWords();
  const reopen = useReopenMakeup(makeup.id);
  return (
    <ConfirmButton
      look="outline"
      actionLook="solid"
      icon="arrow-undo-outline"
      label={t('makeups.reopen')}
      question={t('makeups.reopenQuestion', { name: makeup.memberName })}
      message={t('makeups.reopenMessage')}
      busy={reopen.isPending}
      onConfirm={reopen.mutate}
    />
  );
}

export default Reopen;

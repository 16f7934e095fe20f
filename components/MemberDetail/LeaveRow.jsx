import { describePeriod, isWithin } from '../../common/periods.js';
import { useToday } from '../../hooks/clubTime.js';
import { useConfirm } from '../../hooks/dialog.js';
import { useRemoveLeave } from '../../hooks/leaves.js';
import { useWords } from '../../hooks/words.js';
import { IconButton, Pill, Row } from '../global/index.js';

function LeaveRow({ leave }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const confirm = useConfirm();
  const remove = useRemoveLeave();
  const period = describePeriod(words, leave);
  const isCurrent = isWithin(leave, today);

  const askToRemove = async () => {
    const agreed = await confirm({
      title: t('leaves.removeQuestion'),
      message: t('leaves.removeMessage', { period }),
      action: t('general.delete'),
    });
    if (agreed) remove.mutate(leave);
  };

  return (
    <Row
      title={period}
      badge={isCurrent && <Pill tone="waiting" label={t('leaves.onLeave')} />}
      action={
        <IconButton
          icon="trash-outline"
          color="absent"
          label={t('leaves.remove', { period })}
          disabled={remove.isPending}
          onPress={askToRemove}
        />
      }
    />
  );
}

export default LeaveRow;

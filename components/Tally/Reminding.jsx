import { useConfirm } from '../../hooks/dialog.js';
import { useRemindNow } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';

/** What members are sent next, and a way to remind them sooner. */
function Reminding({ event: { id, inviteAt, invitedAt, tally } }) {
  const { t, format } = useWords();
  const confirm = useConfirm();
  const remind = useRemindNow(id);
  const count = tally.noReply.filter(({ spared }) => !spared).length;
  const planned = (key, time) =>
    time && <Text color="muted">{t(key, { time: format.dayTime(time) })}</Text>;

  const ask = async () => {
    const agreed = await confirm({
      title: t('tally.remind', { count }),
      message: t('tally.remindMessage'),
      action: t('tally.remindNow'),
      look: 'solid',
    });
    if (agreed) remind.mutate();
  };

  if (!invitedAt) return planned('tally.invitesAt', inviteAt);
  if (count === 0) return null;
  return (
    <>
      {planned('tally.remindsAt', tally.nextReminderAt)}
      <Button
        look="outline"
        label={t('tally.remind', { count })}
        busy={remind.isPending}
        onPress={ask}
      />
    </>
  );
}

export default Reminding;

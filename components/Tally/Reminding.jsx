import { useRemindNow } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { ConfirmButton, Text } from '../global/index.js';

/** What members are sent next, and a way to remind them sooner. */
function Reminding({ event: { id, inviteAt, invitedAt, tally } }) {
  const { t, format } = useWords();
  const silent = tally.noReply.filter(({ spared }) => !spared);
  const count = silent.length;
  const unreached = new Set(tally.unreached.map(({ memberId }) => memberId));
  const missed = silent.filter(({ memberId }) =>
    unreached.has(memberId),
  ).length;
  const remind = useRemindNow(id, missed);
  const message = [
    missed > 0 && t('tally.remindMisses', { count: missed }),
    t('tally.remindMessage'),
  ];
  const planned = (key, time) =>
    time && <Text color="muted">{t(key, { time: format.dayTime(time) })}</Text>;

  if (!invitedAt) return planned('tally.invitesAt', inviteAt);
  if (count === 0) return null;
  return (
    <>
      {planned('tally.remindsAt', tally.nextReminderAt)}
      <ConfirmButton
        look="outline"
        label={t('tally.remind', { count })}
        busy={remind.isPending}
        question={t('tally.remind', { count })}
        message={message.filter(Boolean).join('\n\n')}
        action={t('tally.remindNow')}
        actionLook="solid"
        onConfirm={remind.mutate}
      />
    </>
  );
}

export default Reminding;

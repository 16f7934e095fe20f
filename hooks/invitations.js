import { useMutation } from '@tanstack/react-query';
import { showSuccess } from '../services/feedback.js';
import { sendWithheld } from '../api/invitations.js';
import { useConfirm } from './dialog.js';
import { useWords } from './words.js';

const MOST_NAMES = 5;

/** `offer()` names the `members` who wait for an invitation, and sends it if agreed to. */
export function useOfferInvitation({ eventId, pollId, title, members }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const send = useMutation({
    mutationFn: () => sendWithheld({ eventId, pollId }),
    onSuccess: ({ invited }) =>
      showSuccess('tally.withheld.sent', { count: invited }),
  });

  async function offer() {
    const names = members
      .slice(0, MOST_NAMES)
      .map(({ name }) => name)
      .join(t('members.nameSeparator'));
    const others = members.length - MOST_NAMES;
    const agreed = await confirm({
      title: t('tally.withheld.question', { count: members.length, title }),
      message: t('tally.withheld.goesTo', {
        names:
          others > 0 ? t('tally.withheld.andOthers', { names, others }) : names,
      }),
      action: t('tally.withheld.send'),
      look: 'solid',
    });
    if (agreed) send.mutate();
  }
  return { offer, busy: send.isPending };
}

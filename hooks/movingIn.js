import { useMutation } from '@tanstack/react-query';
import { getWelcomes, sendWelcome, skipStep } from '../api/movingIn.js';
import { dueWelcome } from '../common/welcome.js';
import { showSuccess } from '../services/feedback.js';
import { useConfirm } from './dialog.js';
import { itemsOf, useRead } from './read.js';
import { useWords } from './words.js';

const DELIVERY_CHECK_MS = 5000;

export const useSkipStep = () => useMutation({ mutationFn: skipStep });

export const useWelcomes = () =>
  useRead({
    queryKey: ['welcomes'],
    queryFn: getWelcomes,
    select: itemsOf,
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ onItsWay }) => onItsWay) && DELIVERY_CHECK_MS,
  });

const showSent = ({ sent }) =>
  showSuccess(sent > 0 ? 'welcome.sent' : 'welcome.noneDue', { count: sent });

/** Asks before sending, and says when any of these people last had the mail. */
function useAskToSend() {
  const { t, format } = useWords();
  const confirm = useConfirm();
  const send = useMutation({ mutationFn: sendWelcome, onSuccess: showSent });

  async function ask({ people, title, message, ...whom }) {
    const [last] = people
      .flatMap(({ welcomedAt }) => welcomedAt ?? [])
      .sort((a, b) => Date.parse(b) - Date.parse(a));
    const lastSent =
      last && t('welcome.lastSent', { time: format.dayTime(last) });
    const agreed = await confirm({
      title,
      message: [message, lastSent].filter(Boolean).join('\n'),
      action: t('welcome.send'),
      look: 'solid',
    });
    if (agreed) send.mutate(whom);
  }
  return { ask, busy: send.isPending };
}

export function useWelcomeMember(person) {
  const { t } = useWords();
  const { ask, busy } = useAskToSend();
  const { memberId, name, email } = person;
  const title = t('welcome.questionOne', { name });
  return {
    offer: () => ask({ memberId, people: [person], title, message: email }),
    busy,
  };
}

/** It counts afresh before it asks, since a colleague may just have sent it. */
export function useWelcomeGroup(to) {
  const { t } = useWords();
  const { ask, busy } = useAskToSend();
  const count = useMutation({
    mutationFn: () => getWelcomes(),
    meta: { failed: 'general.unreachable' },
    onSuccess({ items }) {
      const people = dueWelcome(items, to);
      const title = t('welcome.question', { count: people.length });
      if (people.length === 0) showSent({ sent: 0 });
      else ask({ to, people, title, message: t(`welcome.goesTo.${to}`) });
    },
  });
  return { offer: () => count.mutate(), busy: busy || count.isPending };
}

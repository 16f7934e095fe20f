import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { sendReply } from '../api/replies.js';
import { withClearedGuests } from '../common/guests.js';
import { showToast } from '../services/feedback.js';
import { dismissAbout } from '../services/notifications.js';
import { describeReply } from '../utils/replies.js';
import { useWords } from './words.js';

export function useReply({ id, myResponse: shown }) {
  const { t } = useWords();
  const client = useQueryClient();
  return useMutation({
    mutationKey: ['reply', id],
    mutationFn: async reply =>
      withClearedGuests(await sendReply(id, reply), shown),
    // Two quick taps reach the server in their order.
    scope: { id },
    onMutate: ({ answer = shown?.answer }) => ({ expected: answer }),
    onSuccess(saved, sent, { expected }) {
      const { guestsCleared, ...myResponse } = saved;
      // Written in at once, or the old answer would show until the next read.
      const answered = event =>
        event?.id === id ? { ...event, myResponse } : event;
      client.setQueryData(['event', id], answered);
      client.setQueryData(
        ['home'],
        home => home && { ...home, nextMeeting: answered(home.nextMeeting) },
      );
      dismissAbout(id);
      const topic = saved.answer === expected ? 'replied' : 'changedMeanwhile';
      showToast('success', describeReply(t, saved, `events.${topic}`));
    },
  });
}

/** The answer that is on its way, from whichever screen. */
export const useSendingAnswer = ({ id }) =>
  useMutationState({
    filters: { mutationKey: ['reply', id], status: 'pending' },
    select: ({ state }) => state.variables.answer,
  }).at(-1);

/** How many guests a recent reply from this device took off, if none have come back. */
export function useClearedGuests({ id, myResponse }) {
  const replies = useMutationState({
    filters: { mutationKey: ['reply', id], status: 'success' },
    select: ({ state }) => state.data,
  });
  if (myResponse?.guests) return 0;
  const last = replies.findLast(saved => saved.guests || saved.guestsCleared);
  return last?.guestsCleared ?? 0;
}

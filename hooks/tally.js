import { useMutation } from '@tanstack/react-query';
import { showSuccess, showToast } from '../services/feedback.js';
import { enterReply, remindNow } from '../api/tally.js';
import { describeReply } from '../utils/replies.js';
import { useWords } from './words.js';

export const useRemindNow = eventId =>
  useMutation({
    mutationFn: () => remindNow(eventId),
    onSuccess: ({ reminded }) =>
      showSuccess('tally.reminded', { count: reminded }),
  });

export function useEnterReply(eventId, { memberId, name }) {
  const { t } = useWords();
  return useMutation({
    mutationFn: reply => enterReply(eventId, memberId, reply),
    onSuccess: saved =>
      showToast('success', describeReply(t, saved, 'tally.entered', { name })),
  });
}

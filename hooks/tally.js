import { useMutation } from '@tanstack/react-query';
import { showSuccess } from '../services/feedback.js';
import { enterReply, remindNow } from '../services/tally.js';

export const useRemindNow = eventId =>
  useMutation({
    mutationFn: () => remindNow(eventId),
    onSuccess: ({ reminded }) =>
      showSuccess('tally.reminded', { count: reminded }),
  });

export const useEnterReply = (eventId, memberId) =>
  useMutation({
    mutationFn: reply => enterReply(eventId, memberId, reply),
    meta: { done: 'general.saved' },
  });

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { sendReply } from '../services/events.js';
import { showSuccess } from '../services/feedback.js';

export function useReply(eventId) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: reply => sendReply(eventId, reply),
    // Two quick taps reach the server in their order.
    scope: { id: eventId },
    onSuccess(myResponse) {
      // Written in at once, or the old answer would show until the next read.
      const answered = event =>
        event?.id === eventId ? { ...event, myResponse } : event;
      client.setQueryData(['event', eventId], answered);
      client.setQueryData(
        ['home'],
        home => home && { ...home, nextMeeting: answered(home.nextMeeting) },
      );
      showSuccess(`events.replied.${myResponse.answer}`);
    },
  });
}

import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { showSuccess, showToast } from '../services/feedback.js';
import { enterReply } from '../api/replies.js';
import { noteMeals, remindNow } from '../api/tally.js';
import { describeReply } from '../utils/replies.js';
import { everyoneIn, withReply } from '../utils/tally.js';
import { useMe } from './account.js';
import { useWords } from './words.js';

/** `missed` is how many of the silent get no mail. */
export const useRemindNow = (eventId, missed) =>
  useMutation({
    mutationFn: () => remindNow(eventId),
    onSuccess: ({ reminded: count }) =>
      showSuccess(count && missed ? 'tally.remindedInPart' : 'tally.reminded', {
        count,
        missed,
      }),
  });

export function useEnterReply(eventId, entry) {
  const { memberId, name, ownName = name, kana } = entry;
  const { t } = useWords();
  const client = useQueryClient();
  const enteredBy = useMe();
  return useMutation({
    mutationFn: reply => enterReply(eventId, memberId, reply),
    // Two quick taps reach the server in their order.
    scope: { id: `${eventId} ${memberId}` },
    onSuccess(saved) {
      // Written in at once, or the old answer would show until the next read.
      const answered = { ...saved, memberId, name: ownName, kana, enteredBy };
      client.setQueryData(
        ['event', eventId],
        event =>
          event?.tally && { ...event, tally: withReply(event.tally, answered) },
      );
      showToast('success', describeReply(t, saved, 'tally.entered', { name }));
    },
  });
}

export const useNoteMeals = eventId =>
  useMutation({
    mutationFn: edit => noteMeals(eventId, edit),
    meta: { done: 'general.saved' },
  });

/** Everyone in a tally. Nobody changes place while the screen is in front. */
export function useEveryone(tally) {
  // Deferred, so that a change of screen does not wait for the sorting.
  const inFront = useDeferredValue(useIsFocused());
  const [places] = useState(() => new Map());
  const people = useMemo(() => everyoneIn(tally), [tally]);
  return useMemo(() => {
    if (!inFront) places.clear();
    people.forEach(({ memberId }) => {
      if (!places.has(memberId)) places.set(memberId, places.size);
    });
    return [...people].sort(
      (a, b) => places.get(a.memberId) - places.get(b.memberId),
    );
  }, [people, inFront, places]);
}

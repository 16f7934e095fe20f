import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  cancelEvent,
  createEvent,
  createSeries,
  editEvent,
  getEvent,
  getEvents,
  sendReply,
} from '../services/events.js';
import { showSuccess } from '../services/feedback.js';
import { useHasPassed } from './clubTime.js';
import { itemsOf, useRead } from './read.js';

const TALLY_REFRESH_MS = 3000;

export const useEvents = period =>
  useRead({
    queryKey: ['events', period],
    queryFn: () => getEvents(period),
    select: itemsOf,
  });

export const useEvent = (id, options) =>
  useRead({
    queryKey: ['event', id],
    queryFn: () => getEvent(id),
    enabled: Boolean(id),
    ...options,
  });

/** An event whose tally keeps itself fresh while replies can still come. */
export const useLiveEvent = id =>
  useEvent(id, {
    enabled: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      data?.tally && data.open ? TALLY_REFRESH_MS : false,
  });

export const useSaveEvent = id =>
  useMutation({
    mutationFn: event => (id ? editEvent(id, event) : createEvent(event)),
    meta: { done: 'general.saved' },
  });

export const useCreateSeries = () =>
  useMutation({ mutationFn: createSeries, meta: { done: 'series.created' } });

export const useCancelEvent = id =>
  useMutation({
    mutationFn: scope => cancelEvent(id, scope),
    meta: { done: 'events.cancelDone' },
  });

export function useTakesReplies(event) {
  const late = useHasPassed(event.deadlineAt);
  return event.open && !late;
}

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

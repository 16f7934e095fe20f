import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  cancelEvent,
  createEvent,
  createSeries,
  editEvent,
  getEvent,
  getEvents,
} from '../services/events.js';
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

import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { meetingDates } from '../common/seriesDates.js';
import {
  cancelEvent,
  createEvent,
  createSeries,
  getEvent,
  getEvents,
  previewCancellation,
  previewEdit,
} from '../api/events.js';
import { withShownInvitation } from '../utils/eventForm.js';
import { createOrEdit } from '../utils/forms.js';
import { withoutHolidays } from '../utils/holidays.js';
import { useCreateOnce } from './doubles.js';
import { usePreviewed } from './previews.js';
import { useEditMindingAnswers } from './questions.js';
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
    enabled: useIsFocused() && Boolean(id),
    refetchInterval: ({ state: { data } }) =>
      data?.tally && data.status === 'scheduled' ? TALLY_REFRESH_MS : false,
  });

export function useSaveEvent(event) {
  const createOnce = useCreateOnce();
  const { editEvent, asked } = useEditMindingAnswers();
  const { write, shown } = usePreviewed(previewEdit, editEvent);
  const save = useMutation({
    mutationFn: createOrEdit(
      event?.id,
      facts => createOnce(createEvent, facts),
      (id, edit) => write(id, withShownInvitation(event, edit)),
    ),
    meta: { done: 'general.saved' },
  });
  return { save, shown, asked };
}

export function useCreateSeries(holidays) {
  const createOnce = useCreateOnce();
  return useMutation({
    mutationFn(values) {
      const series = withoutHolidays(values, holidays);
      return createOnce(createSeries, series, meetingDates(series));
    },
    meta: { done: 'series.created' },
  });
}

export function useCancelEvent(id) {
  const { write, shown } = usePreviewed(previewCancellation, cancelEvent);
  const cancel = useMutation({
    mutationFn: scope => write(id, { scope }),
    meta: { done: 'events.cancelDone' },
  });
  return { cancel, shown };
}

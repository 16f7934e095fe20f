import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getSheet, saveSheet } from '../api/attendance.js';
import { isAfter } from '../common/time.js';
import {
  awaitedOn,
  closingOf,
  correctionsOf,
  peopleOn,
} from '../utils/sheet.js';
import { useClubTime } from './clubTime.js';
import { useLeaveGuard } from './forms.js';
import { useRead } from './read.js';
import { useSheetChanges } from './sheetChanges.js';

const REFRESH_MS = 3000;

const useLiveSheet = eventId =>
  useRead({
    queryKey: ['sheet', eventId],
    queryFn: () => getSheet(eventId),
    enabled: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      data?.event.status === 'scheduled' && REFRESH_MS,
  });

function useSaveSheet(eventId, { discard, keepIfLeft }) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: confirmed => saveSheet(eventId, confirmed),
    onSuccess(saved) {
      // Written in first, or the old results would show until the next read.
      client.setQueryData(['sheet', eventId], saved);
      return discard();
    },
    onError: keepIfLeft,
    meta: { done: 'attendance.sheet.saved' },
  });
}

/** The rows as they were read, which stay the same from one tap to the next. */
function useRows({ records, joinedLater = [] }, changes) {
  const addedIds = joinedLater
    .map(({ memberId }) => memberId)
    .filter(id => changes[id])
    .join();
  return useMemo(
    () =>
      records && [
        ...joinedLater.filter(({ memberId }) => addedIds.includes(memberId)),
        ...records,
      ],
    [addedIds, joinedLater, records],
  );
}

/** A sheet's read, its `rows` and, once it has come, the `sheet` as it is being changed. */
export function useSheet(eventId) {
  const query = useLiveSheet(eventId);
  const { data } = query;
  const unsaved = useSheetChanges(eventId, query);
  const { changes } = unsaved;
  const rows = useRows(data ?? {}, changes);
  const { mutate, isPending } = useSaveSheet(eventId, unsaved);
  const isEarly = useClubTime(
    now =>
      data?.event.status === 'scheduled' && isAfter(data.event.startsAt, now),
  );
  useLeaveGuard(unsaved.isLostByLeaving, isPending ? 'saving' : 'unsaved');
  if (!data) return { query };

  const { event, joinedLater } = data;
  const people = peopleOn(data, changes);
  const isClosing = event.status === 'scheduled' && !isEarly;
  const sheet = {
    ...unsaved,
    event,
    people,
    leftOut: joinedLater.filter(({ memberId }) => !changes[memberId]),
    awaited: isClosing ? awaitedOn(data) : [],
    isEarly,
    isSaving: isPending,
    isLocked: isPending || isEarly || event.status === 'cancelled',
    save: () =>
      mutate({
        seenStatus: event.status,
        records: isClosing ? closingOf(people) : correctionsOf(data, changes),
      }),
  };
  return { query, rows, sheet };
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { selectTicks, ticked, ticksDropped } from '../redux/ticksSlice.js';
import { getSheet, saveSheet } from '../api/attendance.js';
import { useRead } from './read.js';

const useSheetKey = eventId => ({
  code: useSelector(selectCurrentCode),
  eventId,
});

/** Something read off a sheet's unsaved ticks. Draws again only when that changes. */
export function useTicks(eventId, read = ticks => ticks) {
  const key = useSheetKey(eventId);
  return useSelector(state => read(selectTicks(state, key)), shallowEqual);
}

export function useTickActions(eventId) {
  const key = useSheetKey(eventId);
  const dispatch = useDispatch();
  const tickAll = entries =>
    dispatch(ticked({ ...key, ticks: Object.fromEntries(entries) }));
  return {
    tick: (memberId, tick) => tickAll([[memberId, tick]]),
    add: people =>
      tickAll(people.map(({ memberId, result }) => [memberId, { result }])),
    drop: ticks => dispatch(ticksDropped({ ...key, ticks })),
  };
}

/** A sheet's read and its `rows`. A tick is what adds someone who joined later. */
export function useSheet(eventId) {
  const query = useRead({
    queryKey: ['sheet', eventId],
    queryFn: () => getSheet(eventId),
  });
  const { records, joinedLater = [] } = query.data ?? {};
  const added = useTicks(eventId, ticks =>
    joinedLater.filter(({ memberId }) => ticks[memberId]),
  );
  return {
    query,
    rows: useMemo(() => records && [...added, ...records], [added, records]),
    leftOut: joinedLater.filter(person => !added.includes(person)),
  };
}

/** Sends only what was ticked, so that two people at two doors don't undo each other. */
export function useSaveSheet(eventId, rows) {
  const client = useQueryClient();
  const { drop } = useTickActions(eventId);
  return useMutation({
    mutationFn: ticks =>
      saveSheet(
        eventId,
        rows
          .filter(({ memberId }) => ticks[memberId])
          .map(({ memberId }) => ({ memberId, ...ticks[memberId] })),
      ),
    onSuccess(sheet, ticks) {
      // Written in first, or the old results would show until the next read.
      client.setQueryData(['sheet', eventId], sheet);
      drop(ticks);
    },
    meta: { done: 'attendance.sheet.saved' },
  });
}

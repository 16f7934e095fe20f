import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { checkIn, getCheckIn, getCheckInCode } from '../api/checkIn.js';
import { useRead } from './read.js';

const CODE_CHANGES_MS = 30_000;

export const useCheckInCode = eventId =>
  useRead({
    queryKey: ['checkInCode', eventId],
    queryFn: () => getCheckInCode(eventId),
    refetchInterval: useIsFocused() && CODE_CHANGES_MS,
    gcTime: 0,
  });

/** The read of where the member stands with a code, and the write that confirms it. */
export function useCheckIn({ id, token }) {
  const client = useQueryClient();
  const queryKey = ['checkIn', id, token];
  return {
    query: useRead({
      queryKey,
      queryFn: () => getCheckIn({ id, token }),
      gcTime: 0,
    }),
    confirm: useMutation({
      mutationFn: () => checkIn({ id, token }),
      onSuccess: saved => client.setQueryData(queryKey, saved),
    }),
  };
}

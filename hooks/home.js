import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getHome } from '../api/me.js';
import { resendReadMarks } from '../services/readMarks.js';
import { useClub } from './account.js';
import { useRead } from './read.js';

// With no push, this is how an open app hears of a notice.
const BADGE_REFRESH_MS = 10_000;

const HOME = { queryKey: ['home'], queryFn: getHome };

export const useHome = select => useRead({ ...HOME, select });

export const useSavedHome = () => useQuery({ ...HOME, enabled: false }).data;

export const unreadOf = home => home.unreadCount;

/** Each answer shows that the server can be reached, so dropped read marks go again. */
export function useUnreadCount() {
  const { code } = useClub();
  const { data, dataUpdatedAt } = useRead({
    ...HOME,
    select: unreadOf,
    refetchInterval: BADGE_REFRESH_MS,
  });
  useEffect(() => {
    if (dataUpdatedAt > 0) resendReadMarks(code);
  }, [code, dataUpdatedAt]);
  return data;
}

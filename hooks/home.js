import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getHome } from '../api/me.js';
import { isGone } from '../utils/failures.js';
import { useLiveEvent } from './events.js';
import { useRead } from './read.js';

export const useHome = select =>
  useRead({ queryKey: ['home'], queryFn: getHome, select });

const unreadOf = home => home.unreadCount;

export const useUnreadCount = () => useHome(unreadOf).data;

/** The secretariat's meeting. Once someone else has ended it, Home moves on to the next. */
export function useDeskMeeting(id) {
  const client = useQueryClient();
  const query = useLiveEvent(id);
  const { status = 'scheduled' } = query.data ?? {};
  const ended = status !== 'scheduled' || isGone(query);
  useEffect(() => {
    if (ended) client.invalidateQueries({ queryKey: ['home'] });
  }, [client, ended]);
  return query;
}

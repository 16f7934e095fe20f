import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isGone } from '../utils/failures.js';
import { useLiveEvent } from './events.js';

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

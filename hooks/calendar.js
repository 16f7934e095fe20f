import { useMutation } from '@tanstack/react-query';
import { periodReadFor } from '../common/periods.js';
import { endFeed, getFeed, issueFeed } from '../api/calendarFeed.js';
import { addToCalendar } from '../services/calendars.js';
import { useEvents } from './events.js';
import { useRead } from './read.js';

export const useMonthEvents = month => useEvents(periodReadFor(month));

export const useAddToCalendar = event =>
  useMutation({
    mutationFn: calendar => addToCalendar[calendar](event),
    meta: { changesNothing: true, failed: 'calendar.add.failed' },
  });

export const useFeed = () =>
  useRead({ queryKey: ['calendarFeed'], queryFn: getFeed });

/** The address is a secret, so it is only ever this mutation's `data`. */
export const useIssueFeed = () => useMutation({ mutationFn: issueFeed });

export const useEndFeed = () =>
  useMutation({ mutationFn: endFeed, meta: { done: 'calendar.feed.ended' } });

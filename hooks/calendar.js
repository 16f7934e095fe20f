import { useMutation } from '@tanstack/react-query';
import { shiftDate } from '../common/time.js';
import { endFeed, getFeed, issueFeed } from '../api/calendarFeed.js';
import { useEvents } from './events.js';
import { useRead } from './read.js';

// A trip that began in the month before may reach into this one.
const DAYS_BEFORE = 31;

export const useMonthEvents = ({ from, to }) =>
  useEvents({ from: shiftDate(from, -DAYS_BEFORE), to });

export const useFeed = () =>
  useRead({ queryKey: ['calendarFeed'], queryFn: getFeed });

/** The address is a secret, so it is only ever this mutation's `data`. */
export const useIssueFeed = () => useMutation({ mutationFn: issueFeed });

export const useEndFeed = () =>
  useMutation({ mutationFn: endFeed, meta: { done: 'calendar.feed.ended' } });

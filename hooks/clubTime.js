import { useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { dateOf, isAfter } from '../common/time.js';
import { selectClock } from '../redux/clubsSlice.js';
import { timeOn } from '../utils/clubClock.js';

function everySecond(tick) {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

/** Something read off the club's clock. Draws again only when that changes. */
export function useClubTime(read) {
  const clock = useSelector(selectClock, shallowEqual);
  return useSyncExternalStore(everySecond, () => read(timeOn(clock)));
}

export const useToday = () => useClubTime(dateOf);

export const useHasPassed = time => useClubTime(now => isAfter(now, time));

export function useTakesReplies(event) {
  const late = useHasPassed(event.deadlineAt);
  return event.open && !late;
}

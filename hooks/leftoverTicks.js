import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { dropLeftovers, readLeftovers } from '../services/leftoverTicks.js';

/** `[ticks, drop]`: what release 1.0.0 left unsaved on this device, by event id. */
export function useLeftoverTicks() {
  const clubCode = useSelector(selectCurrentCode);
  const { data = {}, refetch } = useQuery({
    queryKey: ['leftoverTicks'],
    queryFn: () => readLeftovers(clubCode),
    networkMode: 'always',
    gcTime: 0,
  });
  const drop = useCallback(
    eventId => dropLeftovers(clubCode, eventId).then(() => refetch()),
    [clubCode, refetch],
  );
  return [data, drop];
}

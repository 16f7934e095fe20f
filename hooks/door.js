import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { selectDoor, selectPeople } from '../redux/doorSlice.js';
import { refreshDoor } from '../services/doorReads.js';
import { useRead } from './read.js';

// Leaves half of three seconds for a tap's way there, and this read's way back.
const POLL_MS = 1500;

/** Something read off a door as the server last gave it. Draws again only when that changes. */
export const useFromDoor = (eventId, read, isSame = shallowEqual) =>
  useSelector(state => {
    const door = selectDoor(state, eventId);
    return door && read(door);
  }, isSame);

/** The same, off its people with this device's taps. */
export const useFromPeople = (eventId, read) =>
  useSelector(
    state => read([...selectPeople(state, eventId).values()]),
    shallowEqual,
  );

export const usePerson = (eventId, memberId) =>
  useSelector(
    state => selectPeople(state, eventId).get(memberId),
    shallowEqual,
  );

/**
 * Keeps a door up to date while it is in front. It is a read whose `data` is the event
 * alone: each part of the screen listens for its own share of the rest.
 */
export function useDoor(eventId) {
  const clubCode = useSelector(selectCurrentCode);
  const { error, isError, isPaused, refetch } = useRead({
    queryKey: ['door', eventId],
    queryFn: ({ signal }) =>
      refreshDoor({ clubCode, eventId }, signal).then(() => null),
    refetchInterval: useIsFocused() && POLL_MS,
    // With no data, each new try would hide that the last one failed.
    initialData: null,
    staleTime: 0,
    gcTime: 0,
    retry: false,
    meta: { undisturbed: true },
  });
  const data = useFromDoor(eventId, door => door.event);
  return { data, error, isError, isPaused, refetch };
}

export function useOpenSheet(id) {
  const navigation = useNavigation();
  const client = useQueryClient();
  return () => {
    // Taps outdate no read by themselves.
    client.invalidateQueries({ refetchType: 'none' });
    navigation.navigate('Sheet', { id });
  };
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  hashKey,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

/** Screens stay mounted behind others. They read only in front, and on coming back. */
function useWhileInFront({ enabled = true, ...options }) {
  const navigation = useNavigation();
  const client = useQueryClient();
  const key = hashKey(options.queryKey);
  useFocusEffect(
    useCallback(() => {
      const { staleTime } = client.getDefaultOptions().queries;
      // Not the `stale` filter, to which a read that was disabled is always fresh.
      const predicate = query => query.isStaleByTime(staleTime);
      // After the screen is drawn.
      const turn = setTimeout(() =>
        client.refetchQueries(
          { queryKey: JSON.parse(key), exact: true, type: 'active', predicate },
          { cancelRefetch: false },
        ),
      );
      return () => clearTimeout(turn);
    }, [client, key]),
  );
  return { ...options, enabled: () => enabled && navigation.isFocused() };
}

/** `useQuery` for a screen. */
export const useRead = options => useQuery(useWhileInFront(options));

export const itemsOf = ({ items }) => items;

// A poll that closes between two pages is on both.
const allItems = ({ pages }) => [
  ...new Map(pages.flatMap(itemsOf).map(item => [item.id, item])).values(),
];

/** A list that grows. `getPage(after)` reads one page; `data` is all items so far. */
export const usePages = ({ getPage, ...options }) =>
  useInfiniteQuery({
    ...useWhileInFront(options),
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: allItems,
  });

export const useOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

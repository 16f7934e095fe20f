import { useQueryClient } from '@tanstack/react-query';

/**
 * Query options that start a detail from its row in a list already read, so
 * that it opens at once, and offline too.
 */
export function useListed(listKey, id) {
  const client = useQueryClient();
  return {
    initialData() {
      const list = client.getQueryData(listKey);
      const pages = list?.pages ?? [list];
      return pages
        .flatMap(page => page?.items ?? [])
        .find(item => item.id === id);
    },
    // The row may be old, so it is still read afresh.
    initialDataUpdatedAt: 0,
  };
}

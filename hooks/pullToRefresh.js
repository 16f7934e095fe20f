import { useState } from 'react';
import { checkOnline } from '../api/network.js';

/** Spins only for a pull, not for reads that the app starts by itself. */
export function usePullToRefresh(query) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    if (await checkOnline()) await query.refetch();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Screen, Unloaded } from '../components/global/index.js';

// Time for the first screen to have the line and the processor to itself.
const HEAD_START_MS = 1000;

// Apart from the clubs' caches, which are saved, refreshed and dropped.
const client = new QueryClient();
client.mount();

/** In a browser the other screens are a second script, read like anything else. */
const otherScreens = {
  queryKey: ['screens'],
  queryFn: () => import('./otherScreens.js'),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
  // The device may hold a copy.
  networkMode: 'offlineFirst',
  retry: 2,
};

/** Loads the other screens before they are asked for, so that a tap opens one at once. */
export function useScreensAhead() {
  useEffect(() => {
    const load = () => client.prefetchQuery(otherScreens);
    const timer = setTimeout(load, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** Their titles come with them. */
export const useHasOtherScreens = () =>
  useQuery({ ...otherScreens, enabled: false }, client).isSuccess;

function OnDemand({ name, route, navigation }) {
  const query = useQuery(otherScreens, client);
  if (!query.data) {
    return (
      <Screen>
        <Unloaded query={query} />
      </Screen>
    );
  }
  const Wanted = query.data[name];
  return <Wanted route={route} navigation={navigation} />;
}

const made = {};

/** Stands for the screen of this name in `index.js`. */
export function onDemand(name) {
  made[name] ??= ({ route, navigation }) => (
    <OnDemand name={name} route={route} navigation={navigation} />
  );
  return made[name];
}

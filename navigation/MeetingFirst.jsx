import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { HOME_PATHS } from '../common/addresses.js';
import { SavedHomeTop } from '../components/Home/index.js';
import { useRoomy } from '../hooks/layout.js';
import { platform } from '../platform/current.js';
import {
  selectCurrentCode,
  selectMember,
  selectVerbs,
} from '../redux/clubsSlice.js';
import { selectMailLink } from '../redux/mailLinkSlice.js';
import { queryClientFor } from '../services/queryClients.js';
import { navigationRef } from './navigationRef.js';

/** The club's code, if a browser was opened at a member's Home. */
const selectCodeAtHome = state =>
  platform.page &&
  HOME_PATHS.includes(selectMailLink(state)?.path) &&
  selectMember(state) &&
  !selectVerbs(state).includes('club.manage') &&
  selectCurrentCode(state);

/**
 * At launch, lets a member answer the next meeting while `children`, the navigators,
 * are built. Home then takes its place, but never from under a finger.
 */
function MeetingFirst({ children }) {
  const clubCode = useSelector(selectCodeAtHome);
  const client = !useRoomy() && clubCode && queryClientFor(clubCode);
  const [unpainted, setUnpainted] = useState(() =>
    Boolean(client && client.getQueryData(['home'])),
  );
  const [pressed, setPressed] = useState(false);
  const isAhead = useDeferredValue(unpainted || pressed);
  useEffect(() => {
    if (unpainted) platform.page.afterPaint(() => setUnpainted(false));
  }, [unpainted]);

  const [wanted, setWanted] = useState(null);
  const navigation = useMemo(
    () => ({ navigate: (...screen) => setWanted(screen) }),
    [],
  );
  useEffect(() => {
    if (wanted && !isAhead) navigationRef.navigate(...wanted);
  }, [wanted, isAhead]);

  if (!isAhead || !client) return children;
  const release = () => setPressed(false);
  return (
    <QueryClientProvider client={client}>
      <NavigationContext value={navigation}>
        <View
          className="flex-1"
          onPointerDown={() => setPressed(true)}
          onPointerUp={release}
          onPointerLeave={release}
          onContextMenu={release}
        >
          <SavedHomeTop />
        </View>
      </NavigationContext>
    </QueryClientProvider>
  );
}

export default MeetingFirst;

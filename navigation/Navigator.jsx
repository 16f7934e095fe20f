import {
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useInsertionEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { palette } from '../common/palette.js';
import { useWords } from '../hooks/words.js';
import { platform } from '../platform/current.js';
import { selectCurrentCode, selectMember } from '../redux/clubsSlice.js';
import { selectOtherReaderId } from '../redux/mailLinkSlice.js';
import { useScreensAhead } from '../screens/onDemand.jsx';
import { queryClientFor } from '../services/queryClients.js';
import EntranceStack from './EntranceStack.jsx';
import { linking } from './linking.js';
import { navigationRef } from './navigationRef.js';
import SignedInStack from './SignedInStack.jsx';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page },
};

const documentTitle = {
  formatter: options => [options?.title, 'Tsudoi'].filter(Boolean).join(' · '),
};

const selectOpenCode = state =>
  selectMember(state) ? selectCurrentCode(state) : null;
const selectReader = state => selectMember(state)?.id;

function Navigator() {
  const clubCode = useSelector(selectOpenCode);
  const reader = useSelector(selectReader);
  const otherReaderId = useSelector(selectOtherReaderId);
  const isInside = clubCode && !otherReaderId;
  const { language } = useWords();
  // Before anything is laid out, since the language chooses the fonts.
  useInsertionEffect(
    () => platform.page?.declareLanguage(language),
    [language],
  );
  useScreensAhead();

  const inFront = useRef(null);
  const moveFocus = state => {
    const { key } = findFocusedRoute(state);
    if (key !== inFront.current) platform.page?.focusScreen();
    inFront.current = key;
  };

  // Keyed, so that no screen of one account outlives a switch to another.
  return (
    <QueryClientProvider key={reader} client={queryClientFor(clubCode)}>
      <NavigationContainer
        key={otherReaderId}
        ref={navigationRef}
        theme={theme}
        documentTitle={documentTitle}
        onStateChange={moveFocus}
        linking={isInside ? linking : undefined}
      >
        {isInside ? <SignedInStack /> : <EntranceStack />}
      </NavigationContainer>
    </QueryClientProvider>
  );
}

export default Navigator;

import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { platform } from '../platform/current.js';
import { useHasOtherScreens } from '../screens/onDemand.jsx';

/**
 * How many of the tabs to draw before they are opened. A browser adds one in each pause,
 * since a screen's first drawing also runs its modules, and takes several taps' time.
 */
export function useTabsAhead(count) {
  const [drawn, setDrawn] = useState(0);
  const inFront = useIsFocused();
  const goesOn = useHasOtherScreens() && inFront && drawn < count;
  useEffect(() => {
    if (!goesOn) return undefined;
    return platform.page?.whenUntouched(() =>
      startTransition(() => setDrawn(drawn + 1)),
    );
  }, [goesOn, drawn]);
  return drawn;
}

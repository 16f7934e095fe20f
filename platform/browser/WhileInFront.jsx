import { useIsFocused } from '@react-navigation/native';
import { Suspense, use } from 'react';

const NEVER = new Promise(() => {});

function Gate({ children }) {
  return useIsFocused() ? children : use(NEVER);
}

/**
 * Suspends a list while its screen is behind another. There its rows measure nothing,
 * so FlashList would lose its place, and draw all of them on the way back.
 */
function WhileInFront({ children }) {
  return (
    <Suspense>
      <Gate>{children}</Gate>
    </Suspense>
  );
}

export default WhileInFront;

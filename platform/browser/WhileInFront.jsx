import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, useLayoutEffect } from 'react';

const NEVER = new Promise(() => {});

function Gate({ list, children }) {
  // This runs at each return. A scroll that ended out of sight was reported as back at the start.
  useLayoutEffect(() => {
    const box = list.current.getScrollableNode();
    if (box.scrollTop || box.scrollLeft) box.dispatchEvent(new Event('scroll'));
  }, [list]);
  return useIsFocused() ? children : use(NEVER);
}

/**
 * Suspends a list while its screen is behind another. There its rows measure nothing,
 * so FlashList would lose its place, and draw all of them on the way back. `list` is its ref.
 */
function WhileInFront({ list, children }) {
  return (
    <Suspense>
      <Gate list={list}>{children}</Gate>
    </Suspense>
  );
}

export default WhileInFront;

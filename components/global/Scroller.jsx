import { useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { ScrollerContext } from '../../hooks/faults.js';

/** A scroll view that can hold a form. */
function Scroller(props) {
  const scroller = useRef(null);
  const getScroller = useCallback(() => scroller.current, []);
  return (
    <ScrollerContext value={getScroller}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ScrollerContext>
  );
}

export default Scroller;

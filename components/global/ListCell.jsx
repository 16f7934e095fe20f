import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A row's size is reported a moment after it is asked for, and FlashList throws if its
 * list has since become too short for the row's old place. So it goes to the new one.
 */
function ListCell({ onLayout, index, ...props }) {
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => latest.current?.(event)} />;
}

export default ListCell;

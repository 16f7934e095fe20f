import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { platform } from '../../platform/current.js';

/**
 * A row's size is reported a moment after it is asked for, and FlashList throws if its
 * list has since become too short for the row's old place. So it goes to the new one.
 */
function ListCell({ onLayout, index, ref, ...props }) {
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = null;
    };
  }, [onLayout]);
  useLayoutEffect(
    () => platform.page?.keepInOrder(ref.current, index),
    [ref, index],
  );
  return (
    <View {...props} ref={ref} onLayout={event => latest.current?.(event)} />
  );
}

export default ListCell;

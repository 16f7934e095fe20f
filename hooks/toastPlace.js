import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

let place = null;
const listeners = new Set();

function setPlace(next) {
  place = next;
  listeners.forEach(listener => listener());
}

function watchPlace(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The `{left, width}` of the title in front, if a toast is to lie over it. */
export const useToastPlace = () =>
  useSyncExternalStore(watchPlace, () => place);

/** The props of a screen's title that offers its place to toasts. */
export function useAsToastPlace() {
  const ref = useRef(null);
  const [width, setWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;

  useFocusEffect(
    useCallback(() => {
      if (!width || !windowWidth) return undefined;
      const own = { left: ref.current.getBoundingClientRect().left, width };
      setPlace(own);
      return () => place === own && setPlace(null);
    }, [width, windowWidth]),
  );
  return {
    ref,
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}

import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { Animated, useAnimatedValue, View } from 'react-native';

const STAY_PUT = { disabled: true };

const Shifts = createContext(null);

/** The part of a line that stays at the table's `left` or `right`. */
export function Pinned({ side, width, children }) {
  const translateX = useContext(Shifts)[side];
  return (
    <Animated.View style={{ transform: [{ translateX }], zIndex: 1, width }}>
      {children}
    </Animated.View>
  );
}

/**
 * Rows of at least `width` between a `head` and a `foot` that stay in view. It opens at its
 * right end. All of it scrolls across, and the native driver moves the pinned parts back.
 */
export function Table({
  width,
  head,
  foot,
  rows,
  keyOf,
  renderRow,
  List,
  Cell,
  onScrollAcross,
}) {
  const across = useRef(null);
  const x = useAnimatedValue(0);
  const [visible, setVisible] = useState(width);
  const hidden = Math.max(0, width - visible);
  const shifts = useMemo(
    () => ({ left: x, right: Animated.subtract(x, hidden) }),
    [x, hidden],
  );

  return (
    <Shifts.Provider value={shifts}>
      <Animated.ScrollView
        ref={across}
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={event => setVisible(event.nativeEvent.layout.width)}
        onContentSizeChange={() =>
          across.current.scrollToEnd({ animated: false })
        }
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
          useNativeDriver: true,
          listener: event => onScrollAcross(event.nativeEvent.contentOffset.x),
        })}
      >
        <View style={{ width, flexGrow: 1 }}>
          {head}
          <List
            data={rows}
            keyExtractor={keyOf}
            renderItem={renderRow}
            CellRendererComponent={Cell}
            maintainVisibleContentPosition={STAY_PUT}
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
          />
          {foot}
        </View>
      </Animated.ScrollView>
    </Shifts.Provider>
  );
}

import { createElement, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { moveInTable, revealFocus } from './tableKeys.js';

const STAY_PUT = { disabled: true };
const BOTH_WAYS = { overflowX: 'auto', scrollPadding: 'inherit' };
const HEAD = { position: 'sticky', top: 0, zIndex: 1 };
const FOOT = { position: 'sticky', bottom: 0, zIndex: 1, marginTop: 'auto' };

const scrollBothWays = props =>
  createElement(ScrollView, { ...props, style: BOTH_WAYS });

/** The part of a line that stays at the table's `left` or `right`. */
export function Pinned({ side, width, children }) {
  return (
    <View style={{ position: 'sticky', [side]: 0, zIndex: 1, width }}>
      {children}
    </View>
  );
}

/**
 * Rows of at least `width` between a `head` and a `foot` that stay in view. It opens at its
 * right end. One box scrolls both ways, so the browser itself holds the `edges` still.
 */
export function Table({
  label,
  width,
  edges: { top, right, bottom, left },
  columnCount,
  head,
  foot,
  rows,
  keyOf,
  renderRow,
  List,
  Cell,
  onScrollAcross,
}) {
  const list = useRef(null);
  useLayoutEffect(() => {
    const box = list.current.getScrollableNode();
    box.scrollLeft = box.scrollWidth;
  }, []);

  return (
    <View
      role="grid"
      aria-label={label}
      aria-rowcount={rows.length + 2}
      aria-colcount={columnCount}
      tabIndex={-1}
      onKeyDown={moveInTable}
      onFocus={revealFocus}
      className="flex-1"
    >
      <List
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        CellRendererComponent={Cell}
        ListHeaderComponent={head}
        ListHeaderComponentStyle={HEAD}
        ListFooterComponent={foot}
        ListFooterComponentStyle={FOOT}
        renderScrollComponent={scrollBothWays}
        style={{ scrollPadding: `${top}px ${right}px ${bottom}px ${left}px` }}
        contentContainerStyle={{ minWidth: width, flexGrow: 1 }}
        drawDistance={125}
        maintainVisibleContentPosition={STAY_PUT}
        scrollEventThrottle={16}
        onScroll={event => onScrollAcross(event.nativeEvent.contentOffset.x)}
      />
    </View>
  );
}

import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { widths } from '../constants/theme.js';
import { platform } from '../platform/current.js';

function watchWindow(onChange) {
  const watch = Dimensions.addEventListener('change', onChange);
  return () => watch.remove();
}

const textScale = () =>
  platform.page?.textScale ?? Dimensions.get('window').fontScale;

/** To a reader of large text, the same window is narrower. */
const windowWidth = () => Dimensions.get('window').width / textScale();

const isWide = () => windowWidth() >= widths.wideFrom;

function room() {
  const [taken, margin] = isWide()
    ? [widths.sideBar, widths.wideMargin]
    : [0, widths.margin];
  return Math.min(windowWidth() - taken, widths.desk) - 2 * margin;
}

export const useTextScale = () => useSyncExternalStore(watchWindow, textScale);

/** Whether the window is a desk's, with a side bar. */
export const useWide = () => useSyncExternalStore(watchWindow, isWide);

/** The width of a `wide` screen's content. Only a change in what is `select`ed draws again. */
export const useRoom = (select = width => width) =>
  useSyncExternalStore(watchWindow, () => select(room()));

/** Whether a `wide` screen has more than one column's room, as on any tablet. */
export const useRoomy = () => useRoom(width => width > widths.column);

/** The style of a screen's content: a centred column or, if `wide`, all the room. */
export const usePageStyle = wide => ({
  width: '100%',
  alignSelf: 'center',
  maxWidth: wide ? widths.desk : widths.column,
  paddingHorizontal: useWide() ? widths.wideMargin : widths.margin,
});

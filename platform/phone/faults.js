import { AccessibilityInfo, Keyboard } from 'react-native';

// Clear of a toast, and high enough to stay above the keyboard.
const ABOVE_FIELD = 96;
const MOST_ABOVE_PROBLEM = 200;

const topOf = (view, scroller) =>
  new Promise(resolve => {
    view.current.measureLayout(scroller().getInnerViewRef(), (x, y) =>
      resolve(y),
    );
  });

/** Brings the first of a form's faults into view, and focuses its input. */
export async function showFirstFault(faults) {
  const tops = await Promise.all(
    faults.map(({ field, scroller }) => topOf(field, scroller)),
  );
  const top = Math.min(...tops);
  const { problem, input, scroller } = faults[tops.indexOf(top)];
  const problemTop = await topOf(problem, scroller);
  scroller().scrollTo({
    y: Math.max(0, top - ABOVE_FIELD, problemTop - MOST_ABOVE_PROBLEM),
  });

  if (input) input.current.focus();
  else {
    Keyboard.dismiss();
    AccessibilityInfo.sendAccessibilityEvent(problem.current, 'focus');
  }
}

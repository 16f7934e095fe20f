const CONTROLS = ':is(input, textarea, button, [tabindex="0"]):not(:disabled)';

/** Brings the first of a form's faults into view, and focuses its control. */
export function showFirstFault(faults) {
  const alerts = [...document.querySelectorAll('[role=alert]')];
  const placeOf = ({ problem }) => alerts.indexOf(problem.current);
  const [first] = faults.sort((one, other) => placeOf(one) - placeOf(other));
  const [field, problem] = [first.field.current, first.problem.current];

  problem.tabIndex = -1;
  (field.querySelector(CONTROLS) ?? problem).focus({ preventScroll: true });
  field.scrollIntoView({ block: 'center' });
  // A field may be taller than the window.
  problem.scrollIntoView({ block: 'nearest' });
}

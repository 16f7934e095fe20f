import { useCommittees } from '../../hooks/committees.js';
import { useOfficers, useYear } from '../../hooks/years.js';
import { Panel, YearStepper } from '../global/index.js';

/** Shown once the club has another year to look at. */
function YearChoice({ year, onChange }) {
  const shown = useYear(year);
  const { data: officers = {} } = useOfficers(year);
  const { data: committees = [] } = useCommittees(year);
  const hasEarlier = shown.ahead > 0 || officers.hasEarlier;
  const hasLater =
    shown.ahead < 0 ||
    (shown.ahead === 0 &&
      [officers, ...committees].some(({ nextSeatsOn }) => nextSeatsOn));
  if (!hasEarlier && !hasLater) return null;

  const stepTo = date => {
    const step = date < shown.from ? -1 : 1;
    onChange(shown.ahead + step === 0 ? undefined : shown.name + step);
  };
  return (
    <Panel>
      <YearStepper
        year={shown}
        hasEarlier={hasEarlier}
        hasLater={hasLater}
        onStep={stepTo}
      />
    </Panel>
  );
}

export default YearChoice;

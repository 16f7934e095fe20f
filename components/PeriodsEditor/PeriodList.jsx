import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { describeDays } from '../../utils/membership.js';
import { Banner, Button, FieldProblem } from '../global/index.js';
import PeriodPanel from './PeriodPanel.jsx';

const BLANK = { kind: 'member', from: '', to: '', endUnknown: false };

function PeriodList({ member: { name, active } }) {
  const words = useWords();
  const { t } = words;
  const {
    value: periods,
    setValue,
    error,
  } = useFormField('periods', {
    label: t('membership.title'),
    show: some =>
      some.map(period =>
        t('forms.item', {
          name: t(`members.kind.${period.kind}`),
          value: describeDays(words, period),
        }),
      ),
  });
  const open = periods.some(({ to, endUnknown }) => !to && !endUnknown);
  const remove = at => setValue(periods.filter((_, i) => i !== at));

  return (
    <>
      {[...periods.keys()].map(at => (
        <PeriodPanel
          key={at}
          at={at}
          endUnknown={periods[at].endUnknown}
          onRemove={periods.length > 1 && (() => remove(at))}
        />
      ))}
      {error && <FieldProblem text={error} />}
      <Button
        look="outline"
        icon="add"
        label={t('membership.addPeriod')}
        onPress={() => setValue([...periods, BLANK])}
      />
      {open !== active && (
        <Banner
          text={t(open ? 'membership.activates' : 'membership.deactivates', {
            name,
          })}
        />
      )}
    </>
  );
}

export default PeriodList;

import { useFormikContext } from 'formik';
import { weeksOfAMonth } from '../../common/schemas/series.js';
import { shiftDate } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import {
  ChoiceField,
  DateField,
  LabelledChoices,
  Panel,
  StepperField,
} from '../global/index.js';
import SeriesTimes from './SeriesTimes.jsx';

const A_SUNDAY = '2023-12-31';
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const patterns = {
  everyWeeks: { everyWeeks: 1, weeksOfMonth: null },
  weeksOfMonth: { everyWeeks: null, weeksOfMonth: [1, 3] },
};

function SeriesPattern() {
  const { t, format } = useWords();
  const { values, setValues } = useFormikContext();

  return (
    <Panel padded icon="repeat-outline" title={t('events.when')}>
      <ChoiceField
        name="weekday"
        label={t('series.weekday')}
        options={WEEKDAYS.map(value => ({
          value,
          label: format.weekday(shiftDate(A_SUNDAY, value)),
        }))}
      />
      <LabelledChoices
        label={t('series.repeats')}
        options={optionsOf(t, 'series.pattern', Object.keys(patterns))}
        value={values.weeksOfMonth ? 'weeksOfMonth' : 'everyWeeks'}
        onChange={pattern => setValues({ ...values, ...patterns[pattern] })}
      />
      {values.weeksOfMonth ? (
        <ChoiceField
          multiple
          name="weeksOfMonth"
          label={t('series.whichWeeks')}
          options={optionsOf(t, 'series.week', weeksOfAMonth)}
        />
      ) : (
        <StepperField
          name="everyWeeks"
          label={t('series.every', { count: values.everyWeeks })}
          min={1}
          max={52}
        />
      )}
      <SeriesTimes />
      <DateField name="from" label={t('series.from')} />
      <DateField name="until" label={t('series.until')} />
    </Panel>
  );
}

export default SeriesPattern;

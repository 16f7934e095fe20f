import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { isWithin } from '../../common/periods.js';
import { check } from '../../common/schemas/check.js';
import { patternSchema } from '../../common/schemas/series.js';
import { seriesDates } from '../../common/seriesDates.js';
import { useWords } from '../../hooks/words.js';
import { withoutHolidays } from '../../utils/holidays.js';
import { NumberField } from '../EventEditor/index.js';
import {
  Banner,
  LabelledChoices,
  Panel,
  SubmitButton,
  Text,
} from '../global/index.js';
import InvitationWarning from './InvitationWarning.jsx';

const yearAndMonth = date => date.slice(0, 7);

/** The dates that would be made, each of which can be unticked, and the button that makes them. */
function SeriesDates({ holidays }) {
  const { t, format } = useWords();
  const { values, setValues } = useFormikContext();
  const { value: pattern } = check(patternSchema, values);
  const dates = pattern ? seriesDates(pattern) : [];
  const without = others => dates.filter(date => !others.includes(date));
  const ticked = without(withoutHolidays(values, holidays).skipDates);
  const tooMany = ticked.length > limits.seriesMeetings;
  const months = tooMany ? [] : [...new Set(dates.map(yearAndMonth))];
  const { known } = holidays;
  const howTo = known ? 'series.holidaysOff' : 'series.untick';
  const advice = dates.length > 0 ? howTo : 'series.noDates';

  const names = new Map(holidays.days.map(({ date, name }) => [date, name]));
  const optionOf = date => ({
    value: date,
    label: [format.day(date), names.get(date)].filter(Boolean).join(' · '),
  });
  const keep = kept =>
    setValues({
      ...values,
      skipDates: without(kept),
      tickedHolidays: kept.filter(date => names.has(date)),
    });

  return (
    <>
      <Panel padded icon="calendar-outline" title={t('series.dates')}>
        <Text color="muted">
          {t(tooMany ? 'series.tooMany' : advice, {
            max: limits.seriesMeetings,
          })}
        </Text>
        {known && !dates.every(date => isWithin(known, date)) && (
          <Banner
            icon="information-circle-outline"
            text={t('series.holidaysKnown', {
              from: format.month(known.from),
              to: format.month(known.to),
            })}
          />
        )}
        {months.map(month => {
          const days = dates.filter(date => yearAndMonth(date) === month);
          return (
            <LabelledChoices
              key={month}
              multiple
              label={format.month(days[0])}
              options={days.map(optionOf)}
              value={ticked}
              onChange={keep}
            />
          );
        })}
      </Panel>
      <Panel padded>
        <NumberField
          label={t('numbering.first')}
          hint={t('numbering.firstHint')}
          startsAt={`${ticked[0]}T${values.startTime}`}
        />
      </Panel>
      <InvitationWarning dates={ticked} />
      <SubmitButton label={t('series.create', { count: ticked.length })} />
    </>
  );
}

export default SeriesDates;

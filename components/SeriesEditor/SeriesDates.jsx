import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { check } from '../../common/schemas/check.js';
import { patternSchema } from '../../common/schemas/series.js';
import { seriesDates } from '../../common/seriesDates.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Field, Panel, SubmitButton, Text } from '../global/index.js';

const yearAndMonth = date => date.slice(0, 7);

/** The dates that would be made, each of which can be unticked, and the button that makes them. */
function SeriesDates() {
  const { t, format } = useWords();
  const { values, setFieldValue } = useFormikContext();
  const { value: pattern } = check(patternSchema, values);
  const dates = pattern ? seriesDates(pattern) : [];
  const without = others => dates.filter(date => !others.includes(date));
  const ticked = without(values.skipDates);
  const tooMany = ticked.length > limits.seriesMeetings;
  const months = tooMany ? [] : [...new Set(dates.map(yearAndMonth))];
  const advice = dates.length > 0 ? 'series.untick' : 'series.noDates';

  return (
    <>
      <Panel padded icon="calendar-outline" title={t('series.dates')}>
        <Text color="muted">
          {t(tooMany ? 'series.tooMany' : advice, {
            max: limits.seriesMeetings,
          })}
        </Text>
        {months.map(month => {
          const days = dates.filter(date => yearAndMonth(date) === month);
          const label = format.month(days[0]);
          return (
            <Field key={month} label={label}>
              <Choices
                multiple
                label={label}
                options={days.map(value => ({
                  value,
                  label: format.day(value),
                }))}
                value={ticked}
                onChange={kept => setFieldValue('skipDates', without(kept))}
              />
            </Field>
          );
        })}
      </Panel>
      <SubmitButton label={t('series.create', { count: ticked.length })} />
    </>
  );
}

export default SeriesDates;

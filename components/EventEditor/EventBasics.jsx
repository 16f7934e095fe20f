import { useFormikContext } from 'formik';
import { eventTypes } from '../../common/schemas/events.js';
import { useCommittees } from '../../hooks/committees.js';
import { useAudienceOptions, useCanClubWide } from '../../hooks/rights.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ChoiceField, Loaded, Panel, TextField } from '../global/index.js';
import CountsChoice from './CountsChoice.jsx';

/**
 * A chair's events are all of one type and count for nothing, so they are asked neither.
 * `children` follow the title.
 */
function EventBasics({ event, children }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const committees = useCommittees();
  const clubWide = useCanClubWide('events.manage');
  const options = useAudienceOptions('events.manage').filter(
    ({ value }) => value,
  );
  // A retired committee is offered only for the events that it already has.
  if (
    event?.committeeId &&
    !options.some(({ value }) => value === event.committeeId)
  )
    options.push({ value: event.committeeId, label: event.committeeName });

  return (
    <Panel padded icon="create-outline" title={t('events.what')}>
      {clubWide && (
        <ChoiceField
          name="type"
          label={t('events.typeLabel')}
          options={optionsOf(t, 'events.type', eventTypes)}
          onChange={type =>
            setValues({
              ...values,
              type,
              committeeId: null,
              countsForAttendance: type === 'regular_meeting',
              countsAsMakeup:
                type !== 'regular_meeting' && values.countsAsMakeup,
            })
          }
        />
      )}
      {values.type === 'committee' && (
        <Loaded query={committees}>
          {() => (
            <ChoiceField
              name="committeeId"
              label={t('events.committee')}
              hint={t(
                options.length > 0
                  ? 'events.committeeHint'
                  : 'events.noCommittees',
              )}
              options={options}
            />
          )}
        </Loaded>
      )}
      <TextField name="title" label={t('events.title')} />
      {children}
      <TextField name="place" label={t('events.place')} />
      <TextField name="agenda" label={t('events.agenda')} multiline />
      {clubWide && <CountsChoice />}
    </Panel>
  );
}

export default EventBasics;

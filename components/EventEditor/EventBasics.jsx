import { useFormikContext } from 'formik';
import { eventTypes } from '../../common/schemas/events.js';
import { useCommittees } from '../../hooks/committees.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import {
  ChoiceField,
  Loaded,
  Panel,
  TextField,
  ToggleField,
} from '../global/index.js';

function EventBasics() {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const committees = useCommittees();

  return (
    <Panel padded icon="create-outline" title={t('events.what')}>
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
          })
        }
      />
      {values.type === 'committee' && (
        <Loaded query={committees}>
          {all => (
            <ChoiceField
              name="committeeId"
              label={t('events.committee')}
              hint={t(
                all.length > 0 ? 'events.committeeHint' : 'events.noCommittees',
              )}
              options={all.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
        </Loaded>
      )}
      <TextField name="title" label={t('events.title')} />
      <TextField name="place" label={t('events.place')} />
      <TextField name="agenda" label={t('events.agenda')} multiline />
      <ToggleField name="countsForAttendance" label={t('events.counts')} />
    </Panel>
  );
}

export default EventBasics;

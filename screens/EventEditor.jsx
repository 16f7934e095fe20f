import {
  eventChangesSchema,
  eventSchema,
  scopes,
} from '../common/schemas/events.js';
import { withNextNumber } from '../common/schemas/numbering.js';
import {
  ChangeWarning,
  EventBasics,
  EventNumber,
  EventTimes,
  ReminderChoice,
  SilenceChoice,
} from '../components/EventEditor/index.js';
import {
  ChoiceField,
  Column,
  Columns,
  EditorScreen,
  Form,
  Panel,
  SubmitButton,
} from '../components/global/index.js';
import {
  AnswerEffects,
  QuestionsField,
} from '../components/QuestionEditor/index.js';
import { EditPreview } from '../components/SeriesPreview/index.js';
import { useToday } from '../hooks/clubTime.js';
import { useEvent, useSaveEvent } from '../hooks/events.js';
import { useFirstAudience } from '../hooks/rights.js';
import { useWords } from '../hooks/words.js';
import { blankEvent, eventToForm } from '../utils/eventForm.js';
import { optionsOf } from '../utils/options.js';

const { scope, renumber } = eventChangesSchema.fields;
const schema = withNextNumber(eventSchema).shape({ scope, renumber });

function EventEditor({ route, navigation }) {
  const { id, date } = route.params ?? {};
  const { t } = useWords();
  const today = useToday();
  const committeeId = useFirstAudience('events.manage');
  const query = useEvent(id);
  const { save, shown, asked } = useSaveEvent(query.data);

  return (
    <EditorScreen wide id={id} query={query} verb="events.manage">
      {event => (
        <Form
          schema={schema}
          initialValues={
            event ? eventToForm(event) : blankEvent(today, committeeId, date)
          }
          editing={Boolean(event)}
          always={['scope']}
          correctable={schema}
          mutation={save}
          onSaved={saved => navigation.popTo('EventDetail', { id: saved.id })}
        >
          <Columns>
            <Column>
              <EventBasics event={event}>
                <EventNumber editing={Boolean(event)} />
              </EventBasics>
            </Column>
            <Column>
              <Panel padded icon="time-outline" title={t('events.when')}>
                <EventTimes invited={Boolean(event?.invitedAt)} />
                <ReminderChoice />
                <SilenceChoice />
              </Panel>
              <QuestionsField />
              {event?.seriesId && (
                <Panel padded>
                  <ChoiceField
                    name="scope"
                    label={t('series.appliesTo')}
                    hint={t('series.appliesToHint')}
                    options={optionsOf(t, 'series.scope', scopes)}
                  />
                </Panel>
              )}
              {event?.invitedAt && <ChangeWarning event={event} />}
              <SubmitButton />
            </Column>
          </Columns>
          {shown && <EditPreview id={id} shown={shown} />}
          {asked && <AnswerEffects asked={asked} />}
        </Form>
      )}
    </EditorScreen>
  );
}

export default EventEditor;

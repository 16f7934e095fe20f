import { eventSchema } from '../common/schemas/events.js';
import {
  EventBasics,
  EventTimes,
  ReminderChoice,
} from '../components/EventEditor/index.js';
import {
  EditorScreen,
  Form,
  Panel,
  SubmitButton,
} from '../components/global/index.js';
import { useToday } from '../hooks/clubTime.js';
import { useEvent, useSaveEvent } from '../hooks/events.js';
import { useWords } from '../hooks/words.js';
import { blankEvent, eventToForm } from '../utils/eventForm.js';

function EventEditor({ route, navigation }) {
  const { id, date } = route.params ?? {};
  const { t } = useWords();
  const today = useToday();
  const save = useSaveEvent(id);

  return (
    <EditorScreen id={id} query={useEvent(id)}>
      {event => (
        <Form
          schema={eventSchema}
          initialValues={event ? eventToForm(event) : blankEvent(today, date)}
          mutation={save}
          onSaved={saved => navigation.popTo('EventDetail', { id: saved.id })}
        >
          <EventBasics />
          <Panel padded icon="time-outline" title={t('events.when')}>
            <EventTimes invited={Boolean(event?.invitedAt)} />
            <ReminderChoice />
          </Panel>
          <SubmitButton />
        </Form>
      )}
    </EditorScreen>
  );
}

export default EventEditor;

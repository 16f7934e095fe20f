import { EventDocuments } from '../components/Documents/index.js';
import {
  Agenda,
  CancelEvent,
  EventReply,
  LateChange,
  Manage,
} from '../components/EventDetail/index.js';
import { Screen } from '../components/global/index.js';
import { Tally } from '../components/Tally/index.js';
import { useLiveEvent } from '../hooks/events.js';

function EventDetail({ route }) {
  return (
    <Screen query={useLiveEvent(route.params.id)}>
      {event => (
        <>
          <EventReply key={event.id} event={event} />
          {event.tally ? (
            <Manage event={event} />
          ) : (
            <LateChange event={event} />
          )}
          {event.tally && <Tally event={event} />}
          <Agenda text={event.agenda} />
          <EventDocuments event={event} />
          {event.tally && event.status === 'scheduled' && (
            <CancelEvent event={event} />
          )}
        </>
      )}
    </Screen>
  );
}

export default EventDetail;

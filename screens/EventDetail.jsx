import { BulletinPanel } from '../components/Bulletin/index.js';
import { EventDocuments } from '../components/Documents/index.js';
import {
  EventReply,
  LateChange,
  Manage,
  WaysOut,
} from '../components/EventDetail/index.js';
import { Screen } from '../components/global/index.js';
import { HistoryLink } from '../components/History/index.js';
import { Tally } from '../components/Tally/index.js';
import { Turnout } from '../components/Turnout/index.js';
import { useLiveEvent } from '../hooks/events.js';
import { allows } from '../utils/rights.js';

const mayHaveFigures = ({
  countsForAttendance,
  committeeId,
  status,
  isToday,
}) => countsForAttendance && !committeeId && (status === 'held' || isToday);

function EventDetail({ route }) {
  return (
    <Screen query={useLiveEvent(route.params.id)}>
      {event => (
        <>
          <EventReply key={event.id} event={event} />
          {!allows(event, 'replies.enter') && <LateChange event={event} />}
          {allows(event, 'events.manage') && <Manage event={event} />}
          {mayHaveFigures(event) && <BulletinPanel eventId={event.id} />}
          {event.turnout ? (
            <Turnout event={event} />
          ) : (
            allows(event, 'tallies.read') && <Tally event={event} />
          )}
          <EventDocuments event={event} />
          <HistoryLink screen="EventHistory" params={{ eventId: event.id }} />
          {allows(event, 'events.manage') && <WaysOut event={event} />}
        </>
      )}
    </Screen>
  );
}

export default EventDetail;

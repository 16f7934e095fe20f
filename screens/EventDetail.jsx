import { BulletinPanel } from '../components/Bulletin/index.js';
import { EventDocuments } from '../components/Documents/index.js';
import {
  AddToCalendar,
  EventReply,
  LateChange,
  Manage,
  WaysOut,
} from '../components/EventDetail/index.js';
import { Column, Columns, Screen } from '../components/global/index.js';
import { HistoryLink } from '../components/History/index.js';
import { Tally } from '../components/Tally/index.js';
import { Turnout } from '../components/Turnout/index.js';
import { useLiveEvent } from '../hooks/events.js';
import { useRoomy } from '../hooks/layout.js';
import { allows } from '../utils/rights.js';

const mayHaveFigures = ({
  countsForAttendance,
  committeeId,
  status,
  isToday,
}) => countsForAttendance && !committeeId && (status === 'held' || isToday);

function Records({ event }) {
  return (
    <>
      <EventDocuments event={event} />
      <AddToCalendar event={event} />
      <HistoryLink screen="EventHistory" params={{ eventId: event.id }} />
    </>
  );
}

/** For those who count heads, the names stand beside the event where there is room. */
function EventDetail({ route }) {
  const query = useLiveEvent(route.params.id);
  const counts = allows(query.data, 'tallies.read');
  const sideBySide = useRoomy() && counts;

  return (
    <Screen wide={counts} query={query}>
      {event => (
        <Columns>
          <Column>
            <EventReply key={event.id} event={event} />
            {!allows(event, 'replies.enter') && <LateChange event={event} />}
            {allows(event, 'events.manage') && <Manage event={event} />}
            {mayHaveFigures(event) && <BulletinPanel eventId={event.id} />}
            {sideBySide && <Records event={event} />}
          </Column>
          <Column>
            {event.turnout ? (
              <Turnout event={event} />
            ) : (
              counts && <Tally event={event} />
            )}
            {!sideBySide && <Records event={event} />}
            {allows(event, 'events.manage') && <WaysOut event={event} />}
          </Column>
        </Columns>
      )}
    </Screen>
  );
}

export default EventDetail;

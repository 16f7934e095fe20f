import { CheckInPanel } from '../CheckIn/index.js';
import DoorAnswers from './DoorAnswers.jsx';
import DoorListButton from './DoorListButton.jsx';
import Visitors from './Visitors.jsx';

/** Whatever the door has besides its members' names. */
function DoorPanels({ event }) {
  return (
    <>
      {/* First, so that no new visitor pushes the code out of view. */}
      {event.status === 'scheduled' && <CheckInPanel eventId={event.id} />}
      <Visitors event={event} />
      <DoorAnswers eventId={event.id} />
      {event.status === 'scheduled' && <DoorListButton eventId={event.id} />}
    </>
  );
}

export default DoorPanels;

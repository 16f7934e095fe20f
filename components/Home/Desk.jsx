import { useDeskMeeting } from '../../hooks/home.js';
import { Loaded } from '../global/index.js';
import { SomeoneRang } from '../Tally/index.js';
import DeskHero from './DeskHero.jsx';

/** The meeting that the secretariat is preparing or holding. */
function Desk({ meetingId }) {
  return (
    <Loaded query={useDeskMeeting(meetingId)}>
      {event =>
        event.tally && (
          <>
            <DeskHero event={event} />
            <SomeoneRang event={event} />
          </>
        )
      }
    </Loaded>
  );
}

export default Desk;

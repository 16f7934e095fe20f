import { useNavigation } from '@react-navigation/native';
import { allows } from '../../utils/rights.js';
import CancelEvent from './CancelEvent.jsx';
import ReopenEvent from './ReopenEvent.jsx';
import UndoButton from './UndoButton.jsx';

/** The steps that take an event off the calendar: reopen, cancel, delete. */
function WaysOut({ event }) {
  const navigation = useNavigation();
  const { status, invitedAt } = event;
  if (status === 'held')
    return allows(event, 'attendance.record') && <ReopenEvent event={event} />;

  return (
    <>
      {status === 'scheduled' && <CancelEvent event={event} />}
      {(status === 'cancelled' || !invitedAt) && (
        <UndoButton
          event={event}
          verb="delete"
          onDone={() => navigation.goBack()}
        />
      )}
    </>
  );
}

export default WaysOut;

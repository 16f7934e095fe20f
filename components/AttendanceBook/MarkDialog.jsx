import { useState } from 'react';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Dialog, Text } from '../global/index.js';
import AbsenceDialog from './AbsenceDialog.jsx';
import Corrections from './Corrections.jsx';
import { markOf } from './looks.js';
import MarkFacts from './MarkFacts.jsx';

/** One member at one meeting. It follows the book, and so shows what someone else has changed. */
function MarkDialog({ member, meeting, column, onClose }) {
  const { format } = useWords();
  const corrects = useCan('attendance.record');
  const reviews = useCan('makeups.review');
  const { memberId, name } = member;
  const mark = markOf(member, meeting, column);
  const [takesMakeup] = useState(mark === 'absent' && meeting.canBeMadeUp);

  const heading = (
    <Text color="muted" className="-mt-2">
      {`${format.fullDay(meeting.startsAt)} · ${format.eventName(meeting)}`}
    </Text>
  );
  const record = (
    <>
      <MarkFacts memberId={memberId} meeting={meeting} mark={mark} />
      {corrects && (
        <Corrections
          memberId={memberId}
          meeting={meeting}
          mark={mark}
          onDone={onClose}
        />
      )}
    </>
  );

  return reviews && takesMakeup ? (
    <AbsenceDialog
      member={member}
      meeting={meeting}
      isAbsent={mark === 'absent'}
      heading={heading}
      onClose={onClose}
    >
      {record}
    </AbsenceDialog>
  ) : (
    <Dialog title={name} onClose={onClose}>
      {heading}
      {record}
    </Dialog>
  );
}

export default MarkDialog;

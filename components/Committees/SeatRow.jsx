import { useCan } from '../../hooks/account.js';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { Avatar, MemberRow, Row } from '../global/index.js';

/** A seat's holder. The page of one who has left opens only for the secretariat, until it is erased. */
function SeatRow({ seat, role }) {
  const { t } = useWords();
  const { memberId, active = true, erased } = seat;
  const name = useDistinctName(seat);
  const opens = (useCan('members.manage') && !erased) || active;
  const subtitle = active ? role : t('years.hasLeft', { role });

  return opens ? (
    <MemberRow id={memberId} name={name} subtitle={subtitle} />
  ) : (
    <Row leading={<Avatar name={name} />} title={name} subtitle={subtitle} />
  );
}

export default SeatRow;

import { useFromPeople } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { countsOf } from '../../utils/door.js';
import { Text } from '../global/index.js';

function DoorCounts({ eventId, isOpen }) {
  const { t } = useWords();
  const counts = useFromPeople(eventId, countsOf);
  return (
    <Text size="lead" bold color="white">
      <Text size="figure" bold color="white">
        {counts.arrived}
      </Text>
      {t(
        isOpen
          ? 'attendance.door.arrivedAndToCome'
          : 'attendance.door.arrivedInAll',
        counts,
      )}
    </Text>
  );
}

export default DoorCounts;

import { useFromDoor, useFromPeople } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { idsToCome } from '../../utils/door.js';
import { Choices } from '../global/index.js';

function NameFilter({ eventId, only, onChange }) {
  const { t } = useWords();
  const all = useFromDoor(eventId, door => door.people.length);
  const ids = useFromPeople(eventId, idsToCome);
  return (
    <Choices
      label={t('attendance.door.show')}
      options={[
        { value: false, label: t('attendance.door.all', { all }) },
        {
          value: true,
          label: t('attendance.door.notHere', { toCome: ids.length }),
        },
      ]}
      value={Boolean(only)}
      onChange={narrowed => onChange(narrowed ? ids : null)}
    />
  );
}

export default NameFilter;

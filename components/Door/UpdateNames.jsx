import { shallowEqual } from 'react-redux';
import { useFromPeople } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { idsToCome } from '../../utils/door.js';
import { Button } from '../global/index.js';

/** "Not here yet" changes its names only when asked. */
function UpdateNames({ eventId, only, onChange }) {
  const { t } = useWords();
  const ids = useFromPeople(eventId, idsToCome);
  if (shallowEqual(ids, only)) return null;

  return (
    <Button
      look="outline"
      icon="refresh"
      label={t('attendance.door.updateNames')}
      onPress={() => onChange(ids)}
    />
  );
}

export default UpdateNames;

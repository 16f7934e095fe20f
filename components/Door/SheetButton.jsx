import { useCan } from '../../hooks/account.js';
import { useOpenSheet } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function SheetButton({ event, look, className }) {
  const { t } = useWords();
  const mayClose = useCan('attendance.record');
  const openSheet = useOpenSheet(event.id);
  if (!mayClose || event.status === 'cancelled') return null;

  return (
    <Button
      label={t(`attendance.door.toSheet.${event.status}`)}
      onPress={openSheet}
      look={look}
      className={className}
    />
  );
}

export default SheetButton;

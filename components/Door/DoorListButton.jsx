import { printPaths } from '../../api/prints.js';
import { useWords } from '../../hooks/words.js';
import { PrintButton } from '../global/index.js';

function DoorListButton({ eventId, look, className }) {
  const { t } = useWords();
  return (
    <PrintButton
      path={printPaths.door(eventId)}
      label={t('paper.door.print')}
      look={look}
      className={className}
    />
  );
}

export default DoorListButton;

import { useWords } from '../../hooks/words.js';
import { ConfirmButton } from '../global/index.js';

/** Saves an import once these `lines`, which say what it will do, are agreed to. */
function ConfirmImport({ topic, verdict, lines, busy, onImport }) {
  const { t } = useWords();
  return (
    <ConfirmButton
      look="solid"
      actionLook="solid"
      label={t('roster.import')}
      busy={busy}
      disabled={verdict !== 'ready'}
      question={t(`${topic}.confirmTitle`)}
      message={lines.filter(Boolean).join('\n')}
      onConfirm={onImport}
    />
  );
}

export default ConfirmImport;

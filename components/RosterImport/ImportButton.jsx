import { useWords } from '../../hooks/words.js';
import { describeCounts, verdictOf } from '../../utils/rosterPreview.js';
import { ConfirmButton } from '../global/index.js';

function ImportButton({ preview, busy, onImport }) {
  const { t } = useWords();
  return (
    <ConfirmButton
      look="solid"
      actionLook="solid"
      label={t('roster.import')}
      busy={busy}
      disabled={verdictOf(preview) !== 'ready'}
      question={t('roster.confirmTitle')}
      message={`${describeCounts(t, preview)}\n${t('roster.confirmHint')}`}
      onConfirm={onImport}
    />
  );
}

export default ImportButton;

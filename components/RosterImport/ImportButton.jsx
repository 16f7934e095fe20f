import { useWords } from '../../hooks/words.js';
import { describeCounts, verdictOf } from '../../utils/rosterPreview.js';
import { ConfirmButton } from '../global/index.js';

function ImportButton({ preview, busy, onImport }) {
  const { t } = useWords();
  const count = preview.ending.length;
  return (
    <ConfirmButton
      look="solid"
      actionLook="solid"
      label={t('roster.import')}
      busy={busy}
      disabled={verdictOf(preview) !== 'ready'}
      question={t('roster.confirmTitle')}
      message={[
        describeCounts(t, preview),
        count > 0 && t('roster.endingCount', { count }),
        t('roster.confirmHint'),
      ]
        .filter(Boolean)
        .join('\n')}
      onConfirm={onImport}
    />
  );
}

export default ImportButton;

import { useWords } from '../../hooks/words.js';
import { describeChanges, verdictOf } from '../../utils/bookPreview.js';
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
      question={t('book.confirmTitle')}
      message={`${describeChanges(t, preview)}\n${t('book.promises.quiet')}`}
      onConfirm={onImport}
    />
  );
}

export default ImportButton;

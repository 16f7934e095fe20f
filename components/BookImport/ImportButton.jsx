import { useWords } from '../../hooks/words.js';
import { describeChanges, verdictOf } from '../../utils/bookPreview.js';
import { ConfirmImport } from '../Import/index.js';

function ImportButton({ preview, busy, onImport }) {
  const { t } = useWords();
  return (
    <ConfirmImport
      topic="book"
      verdict={verdictOf(preview)}
      lines={[describeChanges(t, preview), t('book.promises.quiet')]}
      busy={busy}
      onImport={onImport}
    />
  );
}

export default ImportButton;

import { useWords } from '../../hooks/words.js';
import { describeCounts, verdictOf } from '../../utils/rosterPreview.js';
import { ConfirmImport } from '../Import/index.js';

function ImportButton({ preview, busy, onImport }) {
  const { t } = useWords();
  const count = preview.ending.length;
  return (
    <ConfirmImport
      topic="roster"
      verdict={verdictOf(preview)}
      lines={[
        describeCounts(t, preview),
        count > 0 && t('roster.endingCount', { count }),
        t('roster.confirmHint'),
      ]}
      busy={busy}
      onImport={onImport}
    />
  );
}

export default ImportButton;
